import type { Material } from '../relief/renderRelief';

export const GILDED_SKIN: Material = {
  colorRamp: ['#4e2208', '#8e4d16', '#c68633', '#ebb85e', '#fadb96', '#fff7da'],
  gloss: 0.13,
  outlineColor: '#9c5d1d',
};

export const OCHRE_ROBE: Material = {
  colorRamp: ['#3f0f06', '#72200b', '#a33a12', '#c9591c', '#e58335', '#f8b868'],
  gloss: 0.06,
};

export const SKIN_SHADOW = '#84410b';
export const ROBE_SHADOW = '#4c1206';
