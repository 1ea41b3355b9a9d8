import { buildImportResult } from '../../src/formats/buildImportResult';
import { parseMusicFile } from '../../src/formats/parseMusicFile';
import { getMelodyNotes } from '../../src/music/ficta';
import { formatNotes, formatPitches } from './buildProject';

/** The `ImportResult` of `bytes`. */
export async function importBytes(bytes, choices) {
  return buildImportResult(await parseMusicFile(bytes), {
    fileName: 'tune.mid',
    ...choices,
  });
}

/** The notes that `bytes` hold, before any snap, as "D4 - C♯4". */
export async function readSourceNotes(bytes, choices) {
  const { sourcePitches } = await importBytes(bytes, choices);
  return formatPitches({ tonic: 0, mode: 'ionian' }, sourcePitches);
}

/** The melody of an `ImportResult` as it sounds, with ficta. */
export function formatImportedMelody(result) {
  return formatNotes(getMelodyNotes({ ...result, melody: result.slots }));
}
