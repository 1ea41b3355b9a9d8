import { Resvg } from '@resvg/resvg-js';
import mark from '../../src/theme/brandMark.json';

/** Rasterizes the brand mark as a square of `pixelSize`, in two colours of a palette. */
export function renderMark(
  { filled, onFilled },
  pixelSize,
  cornerRadius = mark.cornerRadius,
) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${mark.size} ${mark.size}">
      <rect width="${mark.size}" height="${mark.size}" rx="${cornerRadius}" fill="${filled}" />
      <path d="${mark.path}" fill="none" stroke="${onFilled}"
        stroke-width="${mark.strokeWidth}" stroke-linecap="round" />
    </svg>`;
  return new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelSize },
    font: { loadSystemFonts: false },
  }).render();
}
