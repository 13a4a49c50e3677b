import {
  AVATAR_COLOURS,
  AVATAR_EMOJI,
  AVATAR_SHAPES,
  type AvatarDesign,
} from '@carrel/common/entities/avatar';

export const AVATAR_FILLS: Record<AvatarDesign['colour'], string> = {
  red: '#F2766B',
  orange: '#F8A24A',
  yellow: '#F6D354',
  green: '#84CC72',
  teal: '#4CC5B9',
  blue: '#6AAEF5',
  purple: '#AC92F0',
  pink: '#F598C3',
  brown: '#BE9270',
  grey: '#AEB6C2',
};

/** SVG paths in a 100 by 100 view box. */
export const AVATAR_PATHS: Record<AvatarDesign['shape'], string> = {
  circle: 'M50 0a50 50 0 1 0 0 100A50 50 0 1 0 50 0Z',
  square: 'M28 3h44q25 0 25 25v44q0 25-25 25H28Q3 97 3 72V28Q3 3 28 3Z',
  hexagon:
    'M42 2.5q8-4.5 16 0l30 17q8 4.5 8 14v33q0 9.5-8 14l-30 17q-8 4.5-16 0l-30-17Q4 76 4 66.5v-33q0-9.5 8-14Z',
  arch: 'M5 46a45 45 0 0 1 90 0v40q0 12-12 12H17Q5 98 5 86Z',
  flower: 'M50 9A29 29 0 0 1 91 50A29 29 0 0 1 50 91A29 29 0 0 1 9 50A29 29 0 0 1 50 9Z',
};

export function createRandomAvatar(): AvatarDesign {
  const pickRandom = <Item>(items: readonly [Item, ...Item[]]) =>
    items[Math.floor(Math.random() * items.length)] ?? items[0];
  return {
    shape: pickRandom(AVATAR_SHAPES),
    colour: pickRandom(AVATAR_COLOURS),
    emoji: pickRandom(AVATAR_EMOJI),
  };
}
