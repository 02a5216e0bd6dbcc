import type { Material } from '../relief/renderRelief';

export const SKIN: Material = {
  colorRamp: ['#4a2416', '#84492d', '#b0734b', '#cf966b', '#e2b088', '#f6d5b4'],
  gloss: 0.07,
};

export const GREEN_SILK: Material = {
  colorRamp: ['#03211e', '#053b36', '#0a574e', '#137568', '#2c9483', '#7cc8b4'],
  gloss: 0.1,
};

export const MAROON_SILK: Material = {
  colorRamp: ['#24050f', '#450a1e', '#66122d', '#861d3e', '#a43354', '#cf7088'],
  gloss: 0.06,
};

export const SKIN_SHADOW = '#6a351f';
export const HAIR_COLOR = '#1a1111';
