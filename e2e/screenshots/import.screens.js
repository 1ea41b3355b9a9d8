import { strToU8 } from 'fflate';
import { MAX_FILE_BYTE_COUNT } from '../../src/formats/importError';
import {
  buildLineEvents,
  buildMidi,
  buildNameEvent,
  buildNamedMidi,
} from '../../test/support/buildMidi';
import {
  buildKeyXml,
  buildLineXml,
  buildNoteXml,
  buildScoreXml,
} from '../../test/support/buildMusicXml';
import { FUX_MELODY, getButton } from '../support/appActions';
import { openImport } from '../support/importActions';
import { defineScreen } from './defineScreen';

const soloBytes = buildNamedMidi({ 'Cantus firmus': FUX_MELODY });

const hymnBytes = buildMidi([
  [buildNameEvent('Soprano'), ...buildLineEvents(FUX_MELODY)],
  [
    buildNameEvent('Piano'),
    ...buildLineEvents(FUX_MELODY),
    ...buildLineEvents('D3 D3 A3 F3 E3 D3 F3 C4 D3 A3 D3'),
  ],
]);

const orchestraBytes = buildMidi(
  [
    'Flute',
    'Oboe',
    'Clarinet in B♭',
    'Bassoon',
    'Horn in F',
    'Trumpet',
    'Trombone',
    'Violin',
    'Viola',
    'Cello',
  ]
    .flatMap(name => [name, name])
    .map(name => [buildNameEvent(name), ...buildLineEvents(FUX_MELODY)]),
);

const songXml = buildScoreXml([
  {
    name: 'Mezzo-soprano, or any other voice of a similar range',
    measures: [
      buildKeyXml(-3, 'major') + buildNoteXml('F4', { prefix: '<grace/>' }),
      buildNoteXml('Eb4') + buildNoteXml('G4', { prefix: '<chord/>' }),
      ...new Array(7).fill(
        buildLineXml('Bb4 A4 Bb4 Eb5 - C5 B4 C5 Ab4 G4 F4 Eb4'),
      ),
    ],
  },
]);

const FILES_BY_SCREEN = {
  'import-one-part': ['exercise 1.mid', soloBytes],
  'import-several-parts': ['evening-hymn.mid', hymnBytes],
  'import-many-parts': ['overture.mid', orchestraBytes],
  'import-warnings': [
    'Evening song for the spring concert, second draft (corrected).musicxml',
    strToU8(songXml),
  ],
  'import-unreadable': ['evening-hymn.mid', hymnBytes.slice(0, -9)],
  'import-no-notes': [
    'groove.mid',
    buildMidi([buildLineEvents('C2 D2', { channel: 9 })]),
  ],
  'import-too-large': [
    'opera.musicxml',
    new Uint8Array(MAX_FILE_BYTE_COUNT + 1),
  ],
};

for (const [screenName, file] of Object.entries(FILES_BY_SCREEN)) {
  defineScreen(screenName, async page => {
    await openImport(page, ...file);
    await getButton(page, /Confirm|Choose another file/).waitFor();
  });
}

defineScreen('import-part-list', async page => {
  await openImport(page, 'overture.mid', orchestraBytes);
  await getButton(page, 'Change part').click();
});

defineScreen('import-reading', async page => {
  await page.addInitScript(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await openImport(page, 'overture.mid', orchestraBytes);
  await page.getByRole('progressbar').waitFor();
});
