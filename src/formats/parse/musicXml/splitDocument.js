import { ImportError } from '../../importError';

const BATCH_LENGTH = 8192;

/** Stands in the outline for a run of measures. Its `index` attribute points into `batches`. */
export const BATCH_TAG_NAME = 'measure-batch';

const SECTION_TERMINATORS = { '<!--': '-->', '<![CDATA[': ']]>', '<?': '?>' };

/** Yields each score, part and measure tag that is outside comments, CDATA and instructions. */
function* findStructureTags(text) {
  const pattern =
    /<(?:!--|!\[CDATA\[|\?|(\/?)(measure|part|score-partwise|score-timewise)(?:\s[^<>]*|\/)?>)/g;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const [token, slash, name] = match;
    if (name) {
      yield {
        name,
        isOpening: !slash,
        isClosing: Boolean(slash) || token.endsWith('/>'),
        start: match.index,
        end: pattern.lastIndex,
      };
    } else {
      const sectionEnd = text.indexOf(
        SECTION_TERMINATORS[token],
        pattern.lastIndex,
      );
      pattern.lastIndex = sectionEnd === -1 ? text.length : sectionEnd;
    }
  }
}

/** The `{ start, end }` offsets of runs of sibling measures, each of about `BATCH_LENGTH`. */
function* findBatchRanges(text) {
  const tags = findStructureTags(text);
  const root = tags.next().value;
  if (!root?.name.startsWith('score-')) {
    throw new ImportError('unknownFormat', 'No MusicXML root element found.');
  }
  const ranges = [];
  let range = null;
  let isComplete = root.isClosing;
  for (const { name, isOpening, isClosing, start, end } of tags) {
    if (name === root.name) {
      isComplete = isClosing;
    } else if (name === 'part') {
      // A timewise part lies inside a measure, so it does not end the run.
      range = root.name === 'score-timewise' ? range : null;
    } else if (!range || (isOpening && start - range.start > BATCH_LENGTH)) {
      range = { start, end };
      ranges.push(range);
      yield start / text.length;
    } else {
      range.end = end;
    }
  }
  if (!isComplete) {
    throw new ImportError('truncated', `<${root.name}> is not closed.`);
  }
  return ranges;
}

/**
 * Cuts a MusicXML document into pieces, because fast-xml-parser reads its whole input in one
 * blocking call. `batches` are runs of measures, and `outline` is the document without them.
 * @returns {import('../task').Task<{ outline: string, batches: string[] }>}
 */
export function* splitDocument(text) {
  const ranges = yield* findBatchRanges(text);
  let outline = '';
  let offset = 0;
  ranges.forEach(({ start, end }, index) => {
    outline += `${text.slice(offset, start)}<${BATCH_TAG_NAME} index="${index}"/>`;
    offset = end;
  });
  return {
    outline: outline + text.slice(offset),
    batches: ranges.map(({ start, end }) => text.slice(start, end)),
  };
}
