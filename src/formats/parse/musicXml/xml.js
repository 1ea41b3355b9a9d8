import { XMLParser } from 'fast-xml-parser';
import { ImportError, callDecoder } from '../../importError';

// With `preserveOrder`, an element is `{ [tagName]: childNodes, ':@': attributes }`.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  htmlEntities: true,
  jPath: false,
});

/** fast-xml-parser takes an apostrophe in one of these for a quote, and skips to the next one. */
const PROCESSING_INSTRUCTIONS = /<\?[^<>]*\?>/g;

/** The top-level nodes of `text`. Throws an `ImportError` unless it is well-formed XML. */
export function parseXml(text) {
  return callDecoder(() =>
    parser.parse(text.replace(PROCESSING_INSTRUCTIONS, ''), true),
  );
}

/** The elements named `tagName` among `nodes`, as `{ attributes, children }`. */
export function findElements(nodes, tagName) {
  return nodes
    .filter(node => node[tagName])
    .map(node => ({ attributes: node[':@'] ?? {}, children: node[tagName] }));
}

/** Whether `nodes` include an element named `tagName`. */
export function hasElement(nodes, tagName) {
  return nodes.some(node => node[tagName]);
}

/** The child nodes of the first element named `tagName`, or `[]` if there is none. */
export function getChildren(nodes, tagName) {
  return nodes.find(node => node[tagName])?.[tagName] ?? [];
}

/** The text of the first element named `tagName`, or '' if there is none. */
export function getText(nodes, tagName) {
  return getChildren(nodes, tagName).reduce(
    (text, node) => text + (node['#text'] ?? ''),
    '',
  );
}

/** The number in the first element named `tagName`, or `defaultValue` if it has no text. */
export function getNumber(nodes, tagName, defaultValue) {
  const text = getText(nodes, tagName);
  const value = text === '' ? defaultValue : Number(text);
  if (!Number.isFinite(value)) {
    throw new ImportError(
      'malformed',
      `<${tagName}> value "${text}" is not a number.`,
    );
  }
  return value;
}
