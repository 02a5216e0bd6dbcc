import { completeOutline } from '../drawing/spline';

// These shapes share the head's coordinates: the origin lies between the eyes.
export const TORSO = completeOutline(
  '0,90 80,90! 80,150 85,192 116,220 180,241 238,262 276,310 292,450! 0,450',
);
export const NECK = completeOutline('0,60 70,70 74,150 70,205 42,246 0,258');
export const CHIN_SHADOW = '-92,100 92,100 98,176 60,202 10,206 -46,182';
export const NECK_LINES = ['-78,180 -44,207 0,216 44,207 78,180', '-84,198 -48,227 0,238 48,227 84,198'];
export const COLLARBONE = '16,272 60,262 120,256 190,262';
export const ROBE =
  '98,200! 128,214 184,234 242,256 282,306 300,450! -190,450! -130,402 -46,358 28,302 74,246';
export const ROBE_HEM =
  '98,200! 134,214! 106,268 54,328 -24,386 -130,450! -200,450! -130,400 -46,356 28,300 72,244';
export const ROBE_FOLDS = [
  '-150,436 -36,372 42,314 90,256 118,196',
  '-70,450 20,394 92,328 140,266 164,214',
  '0,450 70,398 132,332 174,274 194,224',
  '80,440 134,384 182,324 210,276 222,234',
  '160,420 206,360 236,304 248,250',
];
