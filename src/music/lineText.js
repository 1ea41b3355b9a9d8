import { MAX_SLOT_COUNT, isPitchInRange } from './limits';
import { formatNoteName, formatPitchClassName } from './note';
import { parseNoteName } from './parseNoteName';

/**
 * @typedef {object} Token
 * @property {string} text
 * @property {number} start Offset of the token in the field's text.
 * @property {import('./note').Note | null} note `null` for a rest.
 *
 * @typedef {object} TextError
 * @property {string} code
 * @property {string} message Shown to the user.
 * @property {Token} token
 */

/** The hyphen, then the dashes and minus signs that keyboards substitute for it. */
const DASHES = '\\-\u2010-\u2015\u2212\uFF0D\u30FC';
const SEPARATORS = '\\s,.;|\u200B\u2016\u3001\uFF0C\uFF5C';

/** A dash that follows a note without a space stays in its token: "D4-F4" may not mean a rest. */
const TOKEN_PATTERN = new RegExp(`[${DASHES}]|[^${SEPARATORS}]+`, 'g');
const REST_PATTERN = new RegExp(`^[${DASHES}]$`);
const JOINED_NOTES_PATTERN = new RegExp(`^[a-g][#b♯♭♮]?\\d[a-g${DASHES}]`, 'i');
const MAX_QUOTED_LENGTH = 12;

/** @returns {TextError} */
export function createTextError(code, token, message) {
  return { code, token, message };
}

function findNameError(token) {
  const noteInOctave4 = parseNoteName(`${token.text}4`);
  if (noteInOctave4) {
    const name = formatPitchClassName(noteInOctave4);
    return createTextError(
      'missingOctave',
      token,
      `${name} needs an octave number, such as ${name}4.`,
    );
  }
  const quotedText =
    token.text.length > MAX_QUOTED_LENGTH
      ? `${token.text.slice(0, MAX_QUOTED_LENGTH)}…`
      : token.text;
  if (JOINED_NOTES_PATTERN.test(token.text)) {
    return createTextError(
      'missingSpace',
      token,
      `Put a space after each note in “${quotedText}”. A - on its own is a rest.`,
    );
  }
  return createTextError(
    'notANote',
    token,
    `“${quotedText}” is not a note. Type a letter from A to G and an octave, or - for a rest.`,
  );
}

function findTokenError(token, slotIndex, maxSlotCount) {
  if (slotIndex >= maxSlotCount) {
    return createTextError(
      'tooManySlots',
      token,
      `This is slot ${slotIndex + 1}, and there is room for only ${maxSlotCount}.`,
    );
  }
  if (token.note === null) {
    return REST_PATTERN.test(token.text) ? null : findNameError(token);
  }
  if (!isPitchInRange(token.note.pitch)) {
    return createTextError(
      'outOfRange',
      token,
      `${formatNoteName(token.note)} is out of range. Notes run from C2 to C7.`,
    );
  }
  return null;
}

/**
 * Reads typed note names and rests, up to the first error. Unless `isComplete`, a note name that
 * lacks its octave at the very end of the text is still being typed, and is ignored.
 * @returns {{ tokens: Token[], error: TextError | null }}
 */
export function parseLineText(
  text,
  { isComplete, maxSlotCount = MAX_SLOT_COUNT },
) {
  const tokens = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const token = {
      text: match[0],
      start: match.index,
      note: parseNoteName(match[0]),
    };
    const error = findTokenError(token, tokens.length, maxSlotCount);
    if (error) {
      const isUnfinished =
        !isComplete &&
        error.code === 'missingOctave' &&
        token.start + token.text.length === text.length;
      return { tokens, error: isUnfinished ? null : error };
    }
    tokens.push(token);
  }
  return { tokens, error: null };
}

/** Notes with `null` rests as text: "D4 - C♯4". */
export function formatLineText(notes) {
  return notes.map(note => (note ? formatNoteName(note) : '-')).join(' ');
}

/**
 * Inserts `tokenText` over `selection` (`{ start, end }`), or after the token that holds the cursor.
 * @returns {{ text: string, cursorOffset: number }}
 */
export function insertToken(text, selection, tokenText) {
  const isCursorInToken =
    selection.start === selection.end &&
    /\S$/.test(text.slice(0, selection.start));
  const tokenRemainder = isCursorInToken
    ? /^\S*/.exec(text.slice(selection.end))[0]
    : '';
  const textBefore = (
    text.slice(0, selection.start) + tokenRemainder
  ).trimEnd();
  const textAfter = text
    .slice(selection.end + tokenRemainder.length)
    .trimStart();
  const head = `${textBefore} ${tokenText} `.trimStart();
  return { text: head + textAfter, cursorOffset: head.length };
}
