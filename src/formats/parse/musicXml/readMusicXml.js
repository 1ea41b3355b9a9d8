import { normalizeTitle } from '../../../project/title';
import { decodeText } from '../bytes';
import { scaleProgress } from '../task';
import { createPartReader } from './createPartReader';
import { NOTATED_TIMING } from './notatedTiming';
import { BATCH_TAG_NAME, splitDocument } from './splitDocument';
import {
  findElements,
  getChildren,
  getText,
  hasElement,
  parseXml,
} from './xml';

const SPLIT_PROGRESS = 0.05;

/** What notation programs write for a score that was never named, in lower case. */
const PLACEHOLDER_TITLES = ['', 'title', 'untitled score', 'flow 1'];

/**
 * Reads a partwise or timewise MusicXML document.
 * @returns {import('../task').Task<import('../score').Score>}
 */
export function* readMusicXml(bytes) {
  const text = decodeText(bytes);
  const { outline, batches } = yield* scaleProgress(
    splitDocument(text),
    0,
    SPLIT_PROGRESS,
  );
  const documentNodes = parseXml(outline.trim());
  const isTimewise = hasElement(documentNodes, 'score-timewise');
  const scoreNodes = getChildren(
    documentNodes,
    isTimewise ? 'score-timewise' : 'score-partwise',
  );
  const readParts = isTimewise ? readTimewiseParts : readPartwiseParts;
  const parts = yield* scaleProgress(
    readParts(scoreNodes, batches),
    SPLIT_PROGRESS,
    1,
  );
  const namesById = readPartNames(scoreNodes);
  return {
    title: readTitle(scoreNodes),
    hasPercussion: parts.some(part => part.hasPercussion),
    timing: NOTATED_TIMING,
    parts: parts.map(({ id, notes, keySignatures, conversions }) => ({
      name: namesById.get(id) ?? '',
      notes,
      keySignatures,
      conversions: [...conversions],
    })),
  };
}

/** Parses the batches among `nodes`, and calls `onMeasure` with the children of each measure. */
function* readMeasures(nodes, batches, onMeasure) {
  for (const { attributes } of findElements(nodes, BATCH_TAG_NAME)) {
    const index = Number(attributes.index);
    const batchNodes = getChildren(
      parseXml(`<batch>${batches[index]}</batch>`),
      'batch',
    );
    for (const measure of findElements(batchNodes, 'measure')) {
      onMeasure(measure.children);
    }
    yield (index + 1) / batches.length;
  }
}

function* readPartwiseParts(scoreNodes, batches) {
  const parts = [];
  for (const { attributes, children } of findElements(scoreNodes, 'part')) {
    const { part, readMeasure } = createPartReader();
    yield* readMeasures(children, batches, readMeasure);
    parts.push({ id: attributes.id, ...part });
  }
  return parts;
}

function* readTimewiseParts(scoreNodes, batches) {
  const readersById = new Map();
  yield* readMeasures(scoreNodes, batches, measureNodes => {
    for (const { attributes, children } of findElements(measureNodes, 'part')) {
      if (!readersById.has(attributes.id)) {
        readersById.set(attributes.id, createPartReader());
      }
      readersById.get(attributes.id).readMeasure(children);
    }
  });
  return [...readersById].map(([id, { part }]) => ({ id, ...part }));
}

function readPartNames(scoreNodes) {
  const scoreParts = findElements(
    getChildren(scoreNodes, 'part-list'),
    'score-part',
  );
  return new Map(
    scoreParts.map(({ attributes, children }) => [
      attributes.id,
      normalizeTitle(getText(children, 'part-name')),
    ]),
  );
}

function readTitle(scoreNodes) {
  const titles = [
    getText(scoreNodes, 'movement-title'),
    getText(getChildren(scoreNodes, 'work'), 'work-title'),
  ];
  return (
    titles
      .map(normalizeTitle)
      .find(title => !PLACEHOLDER_TITLES.includes(title.toLowerCase())) ?? ''
  );
}
