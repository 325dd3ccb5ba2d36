import { THEMES } from '../themes';

const MIN_TEXT_CONTRAST = 4.5;

/** Text colours, each with the fills that it stands on. */
const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'accent', 'success', 'error'].flatMap((text) =>
    ['page', 'sheet', 'card', 'stage', 'selected', 'successSurface'].map((fill) => [text, fill]),
  ),
  ...['primary', 'success', 'error'].map((fill) => ['onPrimary', fill]),
  ['onPrimaryMuted', 'primary'],
  ['textMuted', 'track'],
  ['text', 'activeBand'],
  ['onPrimarySurface', 'primarySurface'],
  ['onPrimarySurfaceMuted', 'primarySurface'],
];

/** WCAG 2's relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.values(THEMES))('every text colour of the $name theme is readable', ({ colors }) => {
  const unreadablePairs = TEXT_PAIRS.filter(
    ([text, fill]) => getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST,
  );

  expect(unreadablePairs).toEqual([]);
});
