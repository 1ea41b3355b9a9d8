import { Midi } from '@tonejs/midi';
import { parseMidi, writeMidi } from 'midi-file';
import { BEATS_PER_BAR, BEATS_PER_SLOT } from '../../music/duration';
import { formatKeyName } from '../../music/key';
import { getStaff } from '../../notation/writtenScore';
import { PARTS } from './exportScore';

/** MIDI velocity 80, mezzo forte. */
const VELOCITY = 0.63;

/** The writer stores one byte for each character, so text is passed as its UTF-8 bytes. */
function encodeTextAsByteString(text) {
  return String.fromCharCode(...new TextEncoder().encode(text));
}

function addVoiceTrack(midi, score, voice) {
  const durationTicks = midi.header.ppq * BEATS_PER_SLOT[score.notationValue];
  const track = midi.addTrack();
  track.name = PARTS[voice].name;
  track.channel = PARTS[voice].channel;
  for (const { note, slotIndex } of getStaff(score, voice).bars.flat()) {
    if (note !== null) {
      track.addNote({
        midi: note.pitch,
        ticks: slotIndex * durationTicks,
        durationTicks,
        velocity: VELOCITY,
      });
    }
  }
}

/** `@tonejs/midi` adds 14 sharps to every key signature, so `midi-file` writes this event. */
function insertKeySignature(bytes, key) {
  const midiData = parseMidi(bytes);
  const keySignature = {
    type: 'keySignature',
    deltaTime: 0,
    key: key.fifths,
    scale: key.mode === 'aeolian' ? 1 : 0,
  };
  // It follows the name of every track, because MuseScore ignores the conductor track's key.
  for (const track of midiData.tracks) {
    track.splice(1, 0, keySignature);
  }
  return Uint8Array.from(writeMidi(midiData));
}

/** A format 1 file: a conductor track, then the melody's track and the counter-line's. */
export function encodeMidi(project, score) {
  const midi = new Midi();
  const { header } = midi;
  header.name = encodeTextAsByteString(project.title);
  header.timeSignatures.push({ ticks: 0, timeSignature: [BEATS_PER_BAR, 4] });
  header.setTempo(project.tempoBpm);
  // A key signature event is only major or minor, so a text event names the mode.
  const keyName = encodeTextAsByteString(formatKeyName(score.key));
  header.meta.push({ type: 'text', ticks: 0, text: keyName });
  addVoiceTrack(midi, score, 'melody');
  addVoiceTrack(midi, score, 'counter');
  return insertKeySignature(midi.toArray(), score.key);
}
