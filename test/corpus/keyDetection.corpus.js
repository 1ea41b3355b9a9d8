import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { detectKey } from '../../src/formats/review/detectKey';
import { createKey, formatKeyName } from '../../src/music/key';

/** Some labels are inferred, and some excerpts stop away from their tonic. */
const REQUIRED_RATIO = 0.75;

/** Detects the key of each tune in `<directory>/tunes.json` from its pitches alone. */
export async function checkCorpus(directory) {
  const tunes = JSON.parse(readFileSync(join(directory, 'tunes.json'), 'utf8'));
  const failures = tunes.flatMap(tune => {
    const pitches = tune.pitches.filter(pitch => pitch !== null);
    const keyName = formatKeyName(createKey(detectKey(pitches)));
    const expectedName = formatKeyName(createKey(tune));
    return keyName === expectedName
      ? []
      : [`${tune.name}: ${keyName}, expected ${expectedName}`];
  });
  return [
    {
      name: 'Keys detected from notes',
      passedCount: tunes.length - failures.length,
      totalCount: tunes.length,
      requiredCount: Math.ceil(tunes.length * REQUIRED_RATIO),
      failures,
    },
  ];
}
