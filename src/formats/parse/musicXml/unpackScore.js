import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import {
  ImportError,
  MAX_SCORE_BYTE_COUNT,
  callDecoder,
} from '../../importError';
import {
  concatenateBytes,
  decodeByteString,
  decodeText,
  readSignature,
} from '../bytes';
import { scaleProgress } from '../task';
import { findElements, getChildren, parseXml } from './xml';

const CONTAINER_PATH = 'META-INF/container.xml';
const MAX_CONTAINER_BYTE_COUNT = 65536;
const MIN_DIRECTORY_ENTRY_BYTE_COUNT = 46;
const PUSH_BYTE_COUNT = 1024;

/** Whether `bytes` start as a ZIP archive. */
export function isArchive(bytes) {
  return readSignature(bytes, 0) === 'PK\x03\x04';
}

/**
 * The bytes of the score that the container file of an .mxl archive names first.
 * @returns {import('../task').Task<Uint8Array>}
 */
export function* unpackScore(bytes) {
  const entries = listEntries(bytes);
  const containerEntry = findEntry(entries, CONTAINER_PATH);
  if (containerEntry.originalSize > MAX_CONTAINER_BYTE_COUNT) {
    throw new ImportError(
      'malformed',
      `${CONTAINER_PATH} has ${containerEntry.originalSize} bytes.`,
    );
  }
  const containerBytes = yield* scaleProgress(
    unpackEntry(bytes, containerEntry),
    0,
    0,
  );
  return yield* unpackEntry(
    bytes,
    findEntry(entries, readScorePath(containerBytes)),
  );
}

/** Reads the directory, which is at the end of the archive and so is lost by any truncation. */
function listEntries(bytes) {
  const entries = [];
  function recordEntry(entry) {
    entries.push(entry);
    if (entries.length * MIN_DIRECTORY_ENTRY_BYTE_COUNT > bytes.length) {
      throw new Error(
        `${entries.length} entries do not fit in ${bytes.length} bytes.`,
      );
    }
    return false;
  }
  try {
    unzipSync(bytes, { filter: recordEntry });
  } catch (error) {
    throw new ImportError(
      'truncated',
      `The ZIP directory is invalid: ${error}`,
    );
  }
  return entries;
}

function findEntry(entries, path) {
  // Some programs write UTF-8 names without setting the flag that says so.
  const entry = entries.find(
    ({ name }) => name === path || decodeByteString(name) === path,
  );
  if (!entry) {
    throw new ImportError(
      'missingScore',
      `The archive has no entry "${path}".`,
    );
  }
  return entry;
}

function readScorePath(containerBytes) {
  const containerNodes = getChildren(
    parseXml(decodeText(containerBytes).trim()),
    'container',
  );
  const [rootFile] = findElements(
    getChildren(containerNodes, 'rootfiles'),
    'rootfile',
  );
  return rootFile?.attributes['full-path'];
}

function assertScoreSize(byteCount) {
  if (byteCount > MAX_SCORE_BYTE_COUNT) {
    throw new ImportError(
      'scoreTooLarge',
      `byteCount ${byteCount} exceeds ${MAX_SCORE_BYTE_COUNT}.`,
    );
  }
}

/** Counts the output as it is inflated, because the directory may understate its size. */
function* unpackEntry(bytes, { name, originalSize }) {
  assertScoreSize(originalSize);
  const segments = [];
  let byteCount = 0;
  let isComplete = false;

  function handleData(error, segment, isFinal) {
    if (error) {
      throw error;
    }
    segments.push(segment);
    byteCount += segment.length;
    isComplete = isFinal;
  }

  const unzip = new Unzip(file => {
    if (file.name === name) {
      file.ondata = handleData;
      file.start();
    }
  });
  unzip.register(UnzipInflate);
  for (
    let start = 0;
    start < bytes.length && !isComplete;
    start += PUSH_BYTE_COUNT
  ) {
    const end = start + PUSH_BYTE_COUNT;
    callDecoder(() =>
      unzip.push(bytes.subarray(start, end), end >= bytes.length),
    );
    assertScoreSize(byteCount);
    yield start / bytes.length;
  }
  if (byteCount !== originalSize) {
    throw new ImportError(
      'malformed',
      `Entry "${name}" has ${byteCount} bytes, expected ${originalSize}.`,
    );
  }
  return concatenateBytes(segments);
}
