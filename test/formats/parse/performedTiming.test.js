import fc from 'fast-check';
import {
  buildLineEvents,
  buildMidi,
  buildNoteEvents,
} from '../../support/buildMidi';
import { FUX_MELODY } from '../../support/buildProject';
import { importBytes, readSourceNotes } from '../../support/importBytes';

/** In beats. */
const TICK = 1 / 480;

/** A one-track file from `[noteName, start, duration]` entries. */
function buildPerformance(...notes) {
  return buildMidi([notes.flatMap(note => buildNoteEvents(...note))]);
}

test.each([1.05, 1.2, 1.4])('legato at gate %d is one line', async gate => {
  const bytes = buildMidi([buildLineEvents(FUX_MELODY, { gate })]);
  expect(await readSourceNotes(bytes)).toBe(FUX_MELODY);
  expect((await importBytes(bytes)).parts[0].isMonophonic).toBe(true);
});

test.each([
  { interval: 0.25, gate: 1 },
  { interval: 0.5, gate: 0.5 },
  { interval: 1, gate: 0.25 },
  { interval: 1, gate: 0.95 },
  { interval: 2, gate: 0.6 },
  { interval: 2.3, gate: 0.4 },
  { interval: 4, gate: 0.7 },
])(
  'finds only the real rest at interval $interval and gate $gate',
  async style => {
    const melody = 'D4 F4 E4 - G4 F4 E4 D4';
    expect(
      await readSourceNotes(buildMidi([buildLineEvents(melody, style)])),
    ).toBe(melody);
  },
);

test('uneven playing gives the same melody as exact playing', async () => {
  const noteNames = 'D4 F4 E4 D4 - G4 F4 A4 G4 F4 E4 D4'.split(' ');
  const noteTiming = fc.record({
    delay: fc.integer({ min: 0, max: 8 }),
    gate: fc.integer({ min: 70, max: 95 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(...noteNames.map(() => noteTiming)),
      async noteTimings => {
        const notes = noteTimings
          .map(({ delay, gate }, index) => [
            noteNames[index],
            index + delay / 100,
            gate / 100,
          ])
          .filter(([noteName]) => noteName !== '-');
        expect(await readSourceNotes(buildPerformance(...notes))).toBe(
          noteNames.join(' '),
        );
      },
    ),
  );
});

test('keeps a rest after every sequenced note', async () => {
  const melody = '- D4 - F4 - E4 - D4';
  expect(await readSourceNotes(buildMidi([buildLineEvents(melody)]))).toBe(
    melody,
  );
});

test.each([
  ['95% less a tick', value => value * 0.95 - TICK],
  ['their value less a tick', value => value - TICK],
  ['80%', value => value * 0.8],
])(
  'keeps a rest after a long note among short notes that sound for %s',
  async (_, getDuration) => {
    const bytes = buildPerformance(
      ['D4', 0, getDuration(0.5)],
      ['E4', 0.5, getDuration(0.5)],
      ['A4', 1, getDuration(3)],
      ['E4', 5, getDuration(0.5)],
      ['D4', 5.5, getDuration(0.5)],
    );
    expect(await readSourceNotes(bytes)).toBe('D4 E4 A4 - E4 D4');
  },
);

test('keeps an eighth rest after a half note among sixteenths rounded to ticks', async () => {
  const getDuration = value => value * 0.95 - TICK;
  const bytes = buildPerformance(
    ['D4', 0, getDuration(0.25)],
    ['E4', 0.25, getDuration(0.25)],
    ['A4', 0.5, getDuration(2)],
    ['G4', 3, getDuration(1)],
  );
  expect(await readSourceNotes(bytes)).toBe('D4 E4 A4 - G4');
});

test('keeps a rest among triplets', async () => {
  const melody = 'D4 F4 E4 - G4 F4 E4 D4';
  const bytes = buildMidi([buildLineEvents(melody, { interval: 1 / 3 })]);
  expect(await readSourceNotes(bytes)).toBe(melody);
});

test('makes one slot of a long silence', async () => {
  expect(
    await readSourceNotes(buildMidi([buildLineEvents('F4 - - - E4 D4')])),
  ).toBe('F4 - E4 D4');
});

test('reduces a spread chord to its top note', async () => {
  const bytes = buildPerformance(
    ['D4', 0, 1],
    ['A4', 0.03, 1],
    ['F4', 0.06, 1],
    ['G4', 1, 1],
  );
  expect(await readSourceNotes(bytes)).toBe('A4 G4');
});

test('does not take a fast run for a chord', async () => {
  expect(
    await readSourceNotes(
      buildMidi([buildLineEvents(FUX_MELODY, { interval: 0.1, gate: 1.2 })]),
    ),
  ).toBe(FUX_MELODY);
});

test('skips accompaniment under a held note', async () => {
  const bytes = buildPerformance(
    ['A4', 0, 2.9],
    ['D3', 1, 1],
    ['F3', 2, 1],
    ['G4', 3, 1],
  );
  expect(await readSourceNotes(bytes)).toBe('A4 G4');
});

test('keeps a repeated note that is struck before its note-off', async () => {
  expect(
    await readSourceNotes(
      buildMidi([buildLineEvents('E4 E4 E4 D4', { gate: 1.1 })]),
    ),
  ).toBe('E4 E4 E4 D4');
});

test('a missing note-off does not hide the notes below it', async () => {
  const [noteOn] = buildNoteEvents('A4', 0, 1);
  expect(
    await readSourceNotes(
      buildMidi([[noteOn, ...buildLineEvents('- F4 E4 D4')]]),
    ),
  ).toBe('A4 F4 E4 D4');
});

test('a note without a note-off is not held until its key is struck again', async () => {
  const [noteOn] = buildNoteEvents('A4', 0, 1);
  const bytes = buildMidi([[noteOn, ...buildLineEvents('- F4 A4 G4 A4 D4')]]);
  expect(await readSourceNotes(bytes)).toBe('A4 F4 A4 G4 A4 D4');
});
