import { darkPalette, lightPalette } from './palette';
import { opacities } from './tokens';
import { tones } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;
const MIN_DARK_AVATAR_CONTRAST = 1.5;
const SURFACES = [
  'surface',
  'surfaceContainerLow',
  'surfaceContainerHigh',
  'surfaceContainerHighest',
];

const parseChannels = color => [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));

const blendColors = (foreground, background, opacity) => {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + backgroundChannels[index] * (1 - opacity)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
};

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
const getLuminance = color => {
  const [red, green, blue] = parseChannels(color)
    .map(channel => channel / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const getAvatarFill = (palette, tint) =>
  blendColors(tint, palette.surfaceContainerLow, opacities.avatarTint);

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  const getMinContrast = (foregroundName, backgroundNames) =>
    Math.min(
      ...backgroundNames
        .flatMap(name => palette[name])
        .map(background => getContrast(palette[foregroundName], background)),
    );

  it.each([
    ['onSurface', SURFACES],
    ['primary', ['selectedSegment']],
    ['onAlert', ['alert']],
    ['onGradient', ['gradient']],
    ['onZone', ['zones']],
    ...Object.values(tones).flatMap(({ foreground, container, onSolid }) => [
      [foreground, [...SURFACES, container]],
      [onSolid, [foreground]],
    ]),
  ])('gives %s text a contrast of 4.5 on its backgrounds', (foregroundName, backgroundNames) => {
    expect(getMinContrast(foregroundName, backgroundNames)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('gives input borders a contrast of 3 on every surface', () => {
    expect(getMinContrast('outline', SURFACES)).toBeGreaterThanOrEqual(MIN_BORDER_CONTRAST);
  });

  it('makes the selected segment lighter than its track', () => {
    expect(getLuminance(palette.selectedSegment)).toBeGreaterThan(
      getLuminance(palette.surfaceContainerHighest),
    );
  });

  it.each(Object.entries(palette.avatars))(
    'gives the glyph of a %s avatar a contrast of 4.5 on its tint',
    (_color, { tint, foreground }) => {
      expect(getContrast(foreground, getAvatarFill(palette, tint))).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

it.each(Object.entries(darkPalette.avatars))(
  'keeps a %s avatar visible on a dark card',
  (_color, { tint }) => {
    expect(
      getContrast(getAvatarFill(darkPalette, tint), darkPalette.surfaceContainerLow),
    ).toBeGreaterThanOrEqual(MIN_DARK_AVATAR_CONTRAST);
  },
);
