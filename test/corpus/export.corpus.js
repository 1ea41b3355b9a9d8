import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { unzipSync } from 'fflate';
import {
  encodeHandout,
  encodeWorksheet,
} from '../../src/formats/encode/encodeHandout';
import { encodeMusicFile } from '../../src/formats/encodeMusicFile';
import { SPECIAL_TITLES, buildExportCases } from '../support/exportCases';

const MAX_OUTPUT_BYTE_COUNT = 100e6;

function extractMxlEntry(request, entryPath) {
  return unzipSync(encodeMusicFile({ ...request, format: 'mxl' }))[entryPath];
}

const DOCUMENT_TYPES = [
  {
    name: 'MusicXML exports',
    encodeDocument: request =>
      encodeMusicFile({ ...request, format: 'musicxml' }),
  },
  {
    name: '.mxl scores',
    encodeDocument: request => extractMxlEntry(request, 'score.musicxml'),
  },
  {
    name: '.mxl containers',
    schemaName: 'container.xsd',
    encodeDocument: request =>
      extractMxlEntry(request, 'META-INF/container.xml'),
  },
  { name: 'handouts', encodeDocument: encodeHandout },
  { name: 'worksheets', encodeDocument: encodeWorksheet },
];

function buildRequests() {
  return buildExportCases().flatMap(({ name, project, options }, index) =>
    ['whole', 'half'].map(notationValue => ({
      fileName: `${name} ${notationValue}.xml`,
      project: {
        ...project,
        title: SPECIAL_TITLES[index % SPECIAL_TITLES.length],
      },
      option: options[0],
      options: options.slice(0, 7),
      notationValue,
    })),
  );
}

/** The lines that xmllint prints for `documents`. One process validates them all. */
function runXmllint(documents, schemaDirectory, schemaName) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'discant-export-'));
  try {
    for (const { fileName, bytes } of documents) {
      writeFileSync(join(outputDirectory, fileName), bytes);
    }
    const fileNames = documents.map(({ fileName }) => fileName);
    const { error, stderr } = spawnSync(
      'xmllint',
      [
        '--nonet',
        '--noout',
        '--schema',
        join(schemaDirectory, schemaName),
        ...fileNames,
      ],
      {
        cwd: outputDirectory,
        encoding: 'utf8',
        env: {
          ...process.env,
          XML_CATALOG_FILES: join(schemaDirectory, 'catalog.xml'),
        },
        maxBuffer: MAX_OUTPUT_BYTE_COUNT,
      },
    );
    if (error) {
      throw new Error(`xmllint could not be run: ${error.message}`);
    }
    return stderr.split('\n').filter(Boolean);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Validates each XML export in all 84 keys against the MusicXML schemas in `<directory>/xsd`. */
export async function checkCorpus(directory) {
  const requests = buildRequests();
  return DOCUMENT_TYPES.map(
    ({ name, schemaName = 'musicxml.xsd', encodeDocument }) => {
      const documents = requests.map(request => ({
        fileName: request.fileName,
        bytes: encodeDocument(request),
      }));
      const lines = runXmllint(
        documents,
        resolve(directory, 'xsd'),
        schemaName,
      );
      const failures = lines.filter(line => !line.endsWith(' validates'));
      return {
        name: `Schema-valid ${name}`,
        passedCount: lines.length - failures.length,
        totalCount: documents.length,
        requiredCount: documents.length,
        failures,
      };
    },
  );
}
