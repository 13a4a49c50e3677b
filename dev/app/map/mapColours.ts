import { useAppearance } from '@carrel/frontend/src/contexts/AppearanceContext';

const MAP_COLOURS = {
  light: { land: '#E4EDD9', town: '#F5F1E8', sea: '#B5D9EE', grid: 'rgba(70, 60, 30, 0.07)' },
  dark: { land: '#141C18', town: '#23242A', sea: '#0B2238', grid: 'rgba(255, 255, 255, 0.05)' },
};

export function useMapColours() {
  return MAP_COLOURS[useAppearance().scheme];
}
