import { useAppearance } from '../contexts/AppearanceContext';
import { PALETTES, type Palette } from '../utils/theme';

const styleCaches = { light: new WeakMap<object, unknown>(), dark: new WeakMap<object, unknown>() };

/** Builds a component's style sheet once per colour scheme, however many instances render. */
export function useStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const { scheme } = useAppearance();
  const cache = styleCaches[scheme];
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(PALETTES[scheme]));
  return cache.get(createStyles) as Styles;
}
