import type { Palette } from './frame';

export const PALETTES = {
  blueGold: {
    paper: '#fffcf3',
    ink: '#1d1f2b',
    primary: '#16296b',
    accent: '#c99a35',
    secondary: '#5f86d1',
    tint: '#f5ecd3',
  },
  maroonGold: {
    paper: '#fffaef',
    ink: '#2a1a17',
    primary: '#751230',
    accent: '#cf9f38',
    secondary: '#e58aa2',
    tint: '#f9ead5',
  },
} satisfies Record<string, Palette>;
