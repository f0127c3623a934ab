import { COLORS } from '../../src/theme';

const SURFACES = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textMuted', 'accentText', 'success', 'danger'];
const PAIRS = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((text) => [text, surface])),
  ['textInverse', 'surfaceInverse'],
  ['textInverse', 'danger'],
  ['textOnAccent', 'accent'],
  ['accentText', 'accentSubtle'],
  ['success', 'successSubtle'],
  ['danger', 'dangerSubtle'],
  ['textOnMarker', 'markerOpen'],
  ['textOnMarker', 'markerClosed'],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('%s', (scheme) => {
  it.each(PAIRS)('%s on %s meets the WCAG AA contrast of 4.5', (text, surface) => {
    const luminances = [text, surface].map((name) => computeLuminance(COLORS[scheme][name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
