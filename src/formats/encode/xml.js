/**
 * @typedef {object} XmlElement
 * @property {string} name
 * @property {string | number | (XmlElement | false | null)[]} content Falsy children are omitted.
 * @property {Record<string, string | number | undefined>} attributes `undefined` values are omitted.
 */

const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Covers the characters that XML 1.0 cannot hold, even as references. */
const UNWRITABLE_CHARACTERS = /(?!\n)[\p{Cc}\uFFFE\uFFFF]/gu;

/** @returns {XmlElement} */
export function createElement(name, content = [], attributes = {}) {
  return { name, content, attributes };
}

/** One text element for each entry of `textByName`, in order. `undefined` values are omitted. */
export function createTextElements(textByName) {
  return Object.entries(textByName)
    .filter(([, text]) => text !== undefined)
    .map(([name, text]) => createElement(name, text));
}

function escapeText(value) {
  return String(value)
    .replace(UNWRITABLE_CHARACTERS, ' ')
    .replace(/[&<>"]/g, character => ENTITIES[character]);
}

function formatAttributes(attributes) {
  return Object.keys(attributes)
    .filter(name => attributes[name] !== undefined)
    .map(name => ` ${name}="${escapeText(attributes[name])}"`)
    .join('');
}

function appendLines(lines, { name, content, attributes }, indent) {
  const start = `${indent}<${name}${formatAttributes(attributes)}`;
  if (!Array.isArray(content)) {
    lines.push(`${start}>${escapeText(content)}</${name}>`);
  } else if (content.length === 0) {
    lines.push(`${start}/>`);
  } else {
    lines.push(`${start}>`);
    for (const child of content.filter(Boolean)) {
      appendLines(lines, child, `${indent}  `);
    }
    lines.push(`${indent}</${name}>`);
  }
}

/** The UTF-8 bytes of a document. All text and attribute values are escaped here. */
export function encodeXml(rootElement, doctype) {
  const lines = doctype ? [DECLARATION, doctype] : [DECLARATION];
  appendLines(lines, rootElement, '');
  return new TextEncoder().encode(`${lines.join('\n')}\n`);
}
