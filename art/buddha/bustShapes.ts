import { completeOutline } from '../drawing/spline';

// These shapes share the head's coordinates: the origin lies between the eyes.
export const TORSO = completeOutline(
  '0,90 82,90! 82,150 88,190 120,215 186,235 250,254 292,304 308,450! 0,450',
);
export const NECK = completeOutline('0,60 70,70 74,150 70,205 42,246 0,258');
export const CHIN_SHADOW = '-92,100 92,100 98,176 60,202 10,206 -46,182';
export const NECK_LINES = ['-78,180 -44,207 0,216 44,207 78,180', '-84,198 -48,227 0,238 48,227 84,198'];
export const COLLARBONE = '16,272 60,262 120,256 190,262';
export const ROBE =
  '92,203 103,197 132,209 190,228 254,248 298,300 316,450! -190,450! -130,402 -46,358 28,302 74,246';
export const ROBE_HEM =
  '92,190! 138,204! 106,268 54,328 -24,386 -130,450! -200,450! -130,400 -46,356 28,300 72,244';
export const ROBE_FOLDS = [
  '-150,436 -36,372 42,314 90,256 118,196',
  '-70,450 20,394 92,328 140,266 164,210',
  '-10,456 66,402 130,340 172,284',
  '70,450 140,382 190,310 214,224',
  '160,420 214,356 246,300 256,240',
];
