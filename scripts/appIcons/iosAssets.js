import { COLOR_SCHEMES } from '../../src/theme/colorSchemes';
import { encodeOpaquePng } from './encodeOpaquePng';
import { renderMark } from './renderMark';

/** Xcode derives every other icon size from this one. */
const ICON_PIXEL_SIZE = 1024;
const LAUNCH_MARK_POINT_SIZE = 96;
const SCALES = [2, 3];

const { light, dark } = COLOR_SCHEMES;
const ICON_COLORS = {
  light,
  dark: { filled: dark.screen, onFilled: dark.filled },
  // iOS applies the user's tint to a greyscale image.
  tinted: { filled: 'black', onFilled: 'white' },
};

function formatContents(contents) {
  const info = { author: 'xcode', version: 1 };
  return `${JSON.stringify({ ...contents, info }, null, 2)}\n`;
}

/** The fields that select a catalogue entry. The light entry is the default. */
function getSelector(appearance) {
  const appearances = [{ appearance: 'luminosity', value: appearance }];
  return { idiom: 'universal', ...(appearance !== 'light' && { appearances }) };
}

function buildImageSet(directory, images) {
  return Object.fromEntries([
    ...images.map(({ entry, png }) => [`${directory}/${entry.filename}`, png]),
    [
      `${directory}/Contents.json`,
      formatContents({ images: images.map(({ entry }) => entry) }),
    ],
  ]);
}

function buildIconImages() {
  return Object.entries(ICON_COLORS).map(([appearance, colors]) => ({
    entry: {
      ...getSelector(appearance),
      filename: `${appearance}.png`,
      platform: 'ios',
      size: `${ICON_PIXEL_SIZE}x${ICON_PIXEL_SIZE}`,
    },
    png: encodeOpaquePng(renderMark(colors, ICON_PIXEL_SIZE, 0)),
  }));
}

function buildLaunchImages() {
  return Object.entries(COLOR_SCHEMES).flatMap(([appearance, palette]) =>
    SCALES.map(scale => ({
      entry: {
        ...getSelector(appearance),
        filename: `${appearance}@${scale}x.png`,
        scale: `${scale}x`,
      },
      png: renderMark(palette, LAUNCH_MARK_POINT_SIZE * scale).asPng(),
    })),
  );
}

function buildScreenColors() {
  return Object.entries(COLOR_SCHEMES).map(([appearance, { screen }]) => {
    const [red, green, blue] = screen.match(/\w\w/g).map(hex => `0x${hex}`);
    const components = { red, green, blue, alpha: '1.000' };
    return {
      ...getSelector(appearance),
      color: { 'color-space': 'srgb', components },
    };
  });
}

/** The generated files of the asset catalogue, by relative path. */
export function buildIosAssets() {
  return {
    ...buildImageSet('AppIcon.appiconset', buildIconImages()),
    ...buildImageSet('LaunchMark.imageset', buildLaunchImages()),
    'Screen.colorset/Contents.json': formatContents({
      colors: buildScreenColors(),
    }),
  };
}
