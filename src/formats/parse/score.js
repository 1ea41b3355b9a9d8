/**
 * What the MIDI and MusicXML readers return. Times are in quarter-note beats.
 * @typedef {object} Score
 * @property {string} title
 * @property {boolean} hasPercussion
 * @property {Timing} timing
 * @property {ScorePart[]} parts
 *
 * @typedef {object} ScorePart
 * @property {string} name May be ''.
 * @property {TimedNote[]} notes Ordered by `start`.
 * @property {KeySignature[]} keySignatures Ordered by `start`.
 * @property {Conversion[]} conversions
 *
 * @typedef {object} TimedNote
 * @property {number} start
 * @property {number} end
 * @property {number} pitch Sounding MIDI number.
 * @property {number} [step] Sounding letter position, if the format spells its notes.
 *
 * @typedef {object} KeySignature
 * @property {number} start
 * @property {number} fifths At sounding pitch.
 * @property {string | null} mode An id in `MODES`, or 'major', which programs write by default.
 *
 * @typedef {object} Timing How a format's note times are interpreted.
 * @property {(first: TimedNote, second: TimedNote) => boolean} isChord The two start together.
 * @property {(first: TimedNote, second: TimedNote) => boolean} isHeld `first` sounds on through
 *   the start of `second`.
 * @property {(line: TimedNote[]) => (previous: TimedNote | undefined, next: TimedNote) => boolean}
 *   createRestDetector
 *
 * @typedef {'graceNotes' | 'cueNotes' | 'transposition' | 'microtones' | 'repeats'} Conversion
 *   Notation that the reader skipped or rewrote.
 */
