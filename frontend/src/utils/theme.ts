import { Platform } from 'react-native';

const LIGHT_PALETTE = {
  background: '#FFFFFF',
  card: '#F4F4F5',
  border: '#E2E2E5',
  outline: '#85858C',
  text: '#111113',
  muted: '#5C5C64',
  accent: '#B04E06',
  accentSoft: '#FDF0E4',
  onAccent: '#FFFFFF',
  danger: '#B3122B',
  success: '#0A6B3D',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof LIGHT_PALETTE;

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#000000',
    card: '#1B1B1E',
    border: '#303035',
    outline: '#76767E',
    text: '#F7F7F8',
    muted: '#A9A9B2',
    accent: '#9A9CFF',
    accentSoft: '#1F2044',
    onAccent: '#0B0B24',
    danger: '#FF8A96',
    success: '#62D69B',
    scrim: 'rgba(40, 40, 46, 0.75)',
  },
};

/** The palette entries that text and icons may use. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'success' | 'background';

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 40 } as const;
export const RADII = { xs: 4, sm: 8, md: 12, lg: 16, round: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

/** Phones fall back to system fonts for other scripts by themselves; a browser needs a list. */
function getFontFamily(name: string): string {
  // Linux browsers otherwise pick a Grantha font that has only a few Tamil letters.
  return Platform.OS === 'web' ? `${name}, system-ui, "Noto Sans Tamil", sans-serif` : name;
}

const TITLE_FONT = getFontFamily('Prompt_600SemiBold');
const REGULAR_FONT = getFontFamily('Roboto_400Regular');
const BOLD_FONT = getFontFamily('Roboto_700Bold');

export const TYPOGRAPHY = {
  display: { fontFamily: TITLE_FONT, fontSize: 32, lineHeight: 44 },
  title: { fontFamily: TITLE_FONT, fontSize: 22, lineHeight: 30 },
  name: { fontFamily: TITLE_FONT, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: REGULAR_FONT, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: BOLD_FONT, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: REGULAR_FONT, fontSize: 14, lineHeight: 20 },
  detailBold: { fontFamily: BOLD_FONT, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR_FONT, fontSize: 12, lineHeight: 16 },
} as const;
