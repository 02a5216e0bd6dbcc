import { completeOutline } from '../drawing/spline';

// The origin lies between the eyes. Paired features are given for the viewer's right side only.
export const FACE = completeOutline(
  '0,-190 80,-170 120,-110 127,-40 126,15 119,68 101,117 69,156 34,177 0,182',
);
export const BROW = '15,-23 32,-38 60,-46 89,-42 113,-26';
export const LID_CREASE = '25,4 40,-12 63,-18 86,-14 102,-4';
export const UPPER_LID_EDGE = '24,10 39,9 59,12 81,9 105,-3';
export const EYE_OPENING = '27,10! 39,9 59,12 81,9 100,0! 82,13.5 61,18 42,15';
export const IRIS = '46,10 72,10 68,19 50,19';
export const SOCKET_SHADOW = '17,4 22,-18 44,-28 80,-28 108,-12 86,-15 62,-18 38,-11';
export const NOSE_SHADOW = '-22,79 0,81 24,76 30,64 34,78 22,87 2,90';
export const NOSTRIL = '6,81 14,78.5 23,79';
export const NOSE_WING = '6,54 19,59 27,68 26,77 18,79 6,77';
export const UPPER_LIP = completeOutline('0,103 10,99.5 24,105 41,108! 26,113 11,113 0,115.5');
export const LOWER_LIP = completeOutline('0,115.5 11,113 26,113 38,110! 27,124 13,131 0,132');
export const LIP_LINE = '-45,105 -37,110 -25,113 -11,113 0,115.5 11,113 25,113 37,110 45,105';
export const EAR =
  '118,-20 131,-35 144,-32 149,-8 145,26 137,56 135,94 133,124 121,138 108,129 104,96 104,50';
export const EAR_RIM = '124,-14 132,-27 141,-24 143,-4 139,26 131,50';
export const EAR_HOLLOW = '131,-22 134,-4 131,18 123,40';
export const EARLOBE_SLIT = '126,58 123,90 121,124';
