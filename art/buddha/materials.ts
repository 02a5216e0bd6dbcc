import type { Material } from '../relief/renderRelief';

export const GILDED_SKIN: Material = {
  colorRamp: ['#4a240a', '#87501a', '#bb8130', '#e0ae52', '#f3d184', '#fff4cd'],
  gloss: 0.13,
};

export const OCHRE_ROBE: Material = {
  colorRamp: ['#3f0f06', '#72200b', '#a33a12', '#c9591c', '#e58335', '#f8b868'],
  gloss: 0.06,
};

export const SKIN_SHADOW = '#74400f';
export const ROBE_SHADOW = '#4c1206';
