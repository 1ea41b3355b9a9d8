import {
  buildKeyXml,
  buildLineXml,
  buildMusicXml,
  buildNoteXml,
} from '../../support/buildMusicXml';
import {
  formatImportedMelody,
  importBytes,
  readSourceNotes,
} from '../../support/importBytes';

function buildMoveXml(tagName, duration) {
  return `<${tagName}><duration>${duration}</duration></${tagName}>`;
}

test.each(['<tie type="stop"/>', '<notations><tied type="stop"/></notations>'])(
  'merges a note that has %s',
  async suffix => {
    const bytes = buildMusicXml(
      buildLineXml('F4 E4'),
      buildNoteXml('E4', { suffix }) + buildLineXml('E4 D4'),
    );
    expect(await readSourceNotes(bytes)).toBe('F4 E4 E4 D4');
  },
);

test('keeps a note whose tie comes from before a repeat', async () => {
  const bytes = buildMusicXml(
    buildLineXml('D4 E4'),
    buildNoteXml('D4', { suffix: '<tie type="stop"/>' }),
  );
  expect(await readSourceNotes(bytes)).toBe('D4 E4 D4');
});

test('skips a grace note, with a warning', async () => {
  const bytes = buildMusicXml(
    buildNoteXml('A4', { prefix: '<grace/>' }) + buildLineXml('E4 D4'),
  );
  expect(await readSourceNotes(bytes)).toBe('E4 D4');
  expect((await importBytes(bytes)).warnings).toContain('Grace notes skipped');
});

test('reads a cue note as a rest', async () => {
  const bytes = buildMusicXml(
    buildNoteXml('E4') +
      buildNoteXml('A4', { prefix: '<cue/>' }) +
      buildNoteXml('D4'),
  );
  expect(await readSourceNotes(bytes)).toBe('E4 - D4');
});

test('makes one slot of each rest region, and drops the last', async () => {
  const bytes = buildMusicXml(
    buildLineXml('- - F4 -'),
    buildLineXml('- E4 D4 -'),
  );
  expect(await readSourceNotes(bytes)).toBe('- F4 - E4 D4');
});

test.each([buildMoveXml('forward', 4), ''])(
  'reads the measure "%s" as a rest',
  async measure => {
    expect(
      await readSourceNotes(
        buildMusicXml(buildNoteXml('E4'), measure, buildNoteXml('D4')),
      ),
    ).toBe('E4 - D4');
  },
);

test('reduces a chord to its top note, with a warning', async () => {
  const prefix = '<chord/>';
  const bytes = buildMusicXml(
    buildNoteXml('D4') +
      buildNoteXml('A4', { prefix }) +
      buildNoteXml('F4', { prefix }) +
      buildNoteXml('G4'),
  );
  expect(await readSourceNotes(bytes)).toBe('A4 G4');
  expect((await importBytes(bytes)).warnings).toContain(
    'Chords reduced to top note',
  );
});

test('skips a second voice under a held note', async () => {
  const bytes = buildMusicXml(
    buildLineXml('D3 F3 A3 F3') +
      buildMoveXml('backup', 4) +
      buildNoteXml('A4', { duration: 3 }) +
      buildNoteXml('G4'),
  );
  expect(await readSourceNotes(bytes)).toBe('A4 G4');
});

test.each([
  ['meets', 'E4 G4 E4 C4', 'G4'],
  ['crosses', 'E4 C5 E4 C4', 'G4 C5'],
])(
  'skips the lower notes of a second voice after it %s a held note',
  async (_, secondVoice, expectedNotes) => {
    const bytes = buildMusicXml(
      buildNoteXml('G4', { duration: 4 }) +
        buildMoveXml('backup', 4) +
        buildLineXml(secondVoice),
    );
    expect(await readSourceNotes(bytes)).toBe(expectedNotes);
  },
);

test('merges a tie whose pitch a second voice has played meanwhile', async () => {
  const bytes = buildMusicXml(
    buildNoteXml('F4', { duration: 3 }) +
      buildMoveXml('backup', 3) +
      buildLineXml('D4 F4 D4'),
    buildNoteXml('F4', { suffix: '<tie type="stop"/>' }) + buildNoteXml('E4'),
  );
  expect(await readSourceNotes(bytes)).toBe('F4 E4');
});

test('transposes a key that precedes <transpose> in separate attributes', async () => {
  const bytes = buildMusicXml(
    buildKeyXml(2, 'minor') +
      '<attributes><transpose><chromatic>-2</chromatic></transpose></attributes>' +
      buildLineXml('D5 C#5 B4'),
  );
  expect(await importBytes(bytes)).toMatchObject({
    detectedTonic: 9,
    detectedMode: 'aeolian',
  });
});

test('keeps the notes between processing instructions that hold apostrophes', async () => {
  const instruction = "<?Exporter Unknown text style 8' stop?>";
  const bytes = buildMusicXml(
    instruction + buildLineXml('F4 E4') + instruction + buildNoteXml('D4'),
  );
  expect(await readSourceNotes(bytes)).toBe('F4 E4 D4');
});

test('gives the sounding notes and key of a B♭ bass clarinet', async () => {
  const attributes = buildKeyXml(0, 'major').replace(
    '</key>',
    '</key><transpose><diatonic>-1</diatonic><chromatic>-2</chromatic><octave-change>-1</octave-change></transpose>',
  );
  const result = await importBytes(
    buildMusicXml(attributes + buildLineXml('E5 D5 C5')),
  );
  expect(formatImportedMelody(result)).toBe('D4 C4 B♭3');
  expect(result).toMatchObject({ detectedTonic: 10, detectedMode: 'ionian' });
});

test('rounds a microtone, with a warning', async () => {
  const bytes = buildMusicXml(
    buildNoteXml('E4').replace('<alter>0', '<alter>-0.25'),
  );
  expect(await readSourceNotes(bytes)).toBe('E4');
  expect((await importBytes(bytes)).warnings).toContain(
    'Microtones rounded to semitones',
  );
});

test('leaves a repeat unexpanded, with a warning', async () => {
  const bytes = buildMusicXml(
    `${buildLineXml('E4 D4')}<barline><repeat direction="backward"/></barline>`,
  );
  expect(await readSourceNotes(bytes)).toBe('E4 D4');
  expect((await importBytes(bytes)).warnings).toContain(
    'Repeated sections taken once',
  );
});

test.each([
  ['<step>E', '<step>H'],
  ['<octave>4', '<octave>four'],
  ['<octave>4', '<octave>400'],
  ['<duration>1', '<duration>-1'],
  ['</note>', ''],
])(
  'refuses a note in which "%s" became "%s"',
  async (original, replacement) => {
    const bytes = buildMusicXml(
      buildLineXml('E4 D4').replace(original, replacement),
    );
    await expect(importBytes(bytes)).rejects.toMatchObject({
      code: 'unreadable',
      reason: 'malformed',
    });
  },
);
