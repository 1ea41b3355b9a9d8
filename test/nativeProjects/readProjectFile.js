import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SHOULD_VALIDATE = true;

export function readText(relativePath) {
  return fs.readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** An XML file as an object, in which `android:name` becomes the property `name`. */
export function readXml(relativePath) {
  return new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    removeNSPrefix: true,
  }).parse(readText(relativePath), SHOULD_VALIDATE);
}

function convertPlistNode(node) {
  const [[tagName, children]] = Object.entries(node);
  switch (tagName) {
    case 'array':
      return children.map(convertPlistNode);
    case 'dict': {
      const keys = children.filter(child => child.key).map(convertPlistNode);
      const values = children.filter(child => !child.key).map(convertPlistNode);
      return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
    }
    case 'true':
    case 'false':
      return tagName === 'true';
    default:
      return children[0]?.['#text'] ?? '';
  }
}

/** An XML property list as a plain value. */
export function readPlist(relativePath) {
  const nodes = new XMLParser({
    parseTagValue: false,
    preserveOrder: true,
  }).parse(readText(relativePath), SHOULD_VALIDATE);
  return convertPlistNode(nodes.find(node => node.plist).plist[0]);
}
