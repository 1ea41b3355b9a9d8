import fc from 'fast-check';
import { isPitchInScale } from '../../src/music/key';
import { MAX_PITCH, MAX_SLOT_COUNT, MIN_PITCH } from '../../src/music/limits';
import { createSlots } from '../../src/music/line';
import { ALL_KEYS } from './buildProject';

const TOLERANCE = 0.001;

/** Any MIDI number in the app's range. */
export const pitchArbitrary = fc.integer({ min: MIN_PITCH, max: MAX_PITCH });

/** The engraved fields of a project, in any key and with any stored melody. */
export const projectArbitrary = fc.constantFrom(...ALL_KEYS).chain(key =>
  fc.record({
    mode: fc.constant(key.mode),
    tonic: fc.constant(key.tonic),
    position: fc.constantFrom('above', 'below'),
    musicaFicta: fc.boolean(),
    melody: fc
      .array(
        fc.option(pitchArbitrary.filter(pitch => isPitchInScale(key, pitch))),
        {
          minLength: 1,
          maxLength: MAX_SLOT_COUNT,
          size: 'max',
        },
      )
      .map(createSlots),
  }),
);

/** The bounding box of every shape of `layers`, in points. */
export function getBoxes(layers) {
  return layers.flatMap(({ name: layerName, scale, shapes }) =>
    shapes.map(({ name, left, top, right, bottom }) => ({
      name,
      layerName,
      left: left * scale,
      top: top * scale,
      right: right * scale,
      bottom: bottom * scale,
    })),
  );
}

/** The boxes that leave a surface of `width` by `height`. */
export function findClippedBoxes(boxes, width, height) {
  return boxes.filter(
    box =>
      Math.min(box.left, box.top, width - box.right, height - box.bottom) <
      -TOLERANCE,
  );
}

const JOINED_SHAPES = [
  ['noteheadWhole', 'noteheadHalf', 'stem', 'ledgerLine'],
  ['bracket', 'bracketTop', 'bracketBottom'],
  ['timeSig4'],
  ['ring', ...Array.from('0123456789', digit => `digit${digit}`)],
  // A bracket's tip curves through the empty corner of a treble clef's box.
  ['bracketTop', 'bracketBottom', 'gClef', 'gClef8vb'],
];

function isCollision(first, second) {
  const overlapX =
    Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const overlapY =
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return (
    Math.min(overlapX, overlapY) > TOLERANCE &&
    !JOINED_SHAPES.some(
      names => names.includes(first.name) && names.includes(second.name),
    )
  );
}

/** The names of the pairs of boxes that overlap, apart from staff lines and the parts of one symbol. */
export function findCollisions(boxes) {
  const symbols = boxes.filter(box => box.name !== 'staffLine');
  return symbols.flatMap((first, index) =>
    symbols
      .slice(index + 1)
      .filter(second => isCollision(first, second))
      .map(second => [first.name, second.name]),
  );
}
