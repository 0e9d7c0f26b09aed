import { darkColors, getToneColors, lightColors, TONE_TOKENS } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'cardBackground', 'insetBackground'];
const TEXT_PAIRS = [
  ...['foreground', 'foregroundTertiary', ...Object.values(TONE_TOKENS)].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'destructive'],
  ['onMarked', 'marked'],
  ['heroForeground', 'heroBackground'],
  ['insightForeground', 'insightBackground'],
];

function parseChannels(hexColor) {
  return hexColor.match(/[0-9a-f]{2}/gi).map((pair) => parseInt(pair, 16) / 255);
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstChannels, secondChannels) {
  const luminances = [firstChannels, secondChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendOver(translucentColor, surfaceColor) {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3];
  return parseChannels(surfaceColor).map((value, index) => channels[index] * alpha + value * (1 - alpha));
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s palette', (_name, colors) => {
  it.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, surface) => {
    expect(
      calculateContrast(parseChannels(colors[text]), parseChannels(colors[surface])),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(Object.keys(TONE_TOKENS))('%s on its own tint meets WCAG AA', (tone) => {
    const { color, tint } = getToneColors(colors, tone);

    const ratios = SURFACES.map((surface) =>
      calculateContrast(parseChannels(color), blendOver(tint, colors[surface])),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
