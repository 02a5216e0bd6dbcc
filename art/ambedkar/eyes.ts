import {
  clipToShape,
  fillCircle,
  fillShape,
  stackLayers,
  strokeLine,
  strokeOutline,
  strokeTapered,
} from '../drawing/svg';
import type { Markup } from '../drawing/svg';

interface EyeColors {
  line: string;
  sclera: string;
  iris: string;
}

const NEAR_EYE = {
  opening: '217,201! 226,196 238,192.5 249,194 257,204! 247,207 236,209 225,206',
  upperLid: '211,202 225,196 238,192 250,194 259,205',
  lowerLid: '218,204 228,208.5 242,209.5 256,205',
  crease: '219,191 234,186 248,185 260,192',
  pupil: { x: 242, y: 199 },
};
const FAR_EYE = {
  opening: '311,209! 319,204 329,200.5 339,201 344,207! 339,215 330,217 319,214',
  upperLid: '309,210 319,203.5 329,200 339,200.5 346,207',
  lowerLid: '312,211 321,216 333,218 343,211',
  crease: '313,201 324,194 337,192 346,198',
  pupil: { x: 333.5, y: 207.5 },
};
const LENSES = [
  '217,192 222,179 233,172 250,171 268,175 278,186 279,203 272,220 259,234 244,239 229,235 218,222 215,206',
  '310,203 314,189 324,181 340,179.5 355,182 363,191 365,206 360,225 349,241 333,246 320,241 312,226',
];
const BRIDGE = '279,188 284,182 297,182 311,188';
const TEMPLE_ARMS = ['217,188 160,189.5 110,190 99,192 91,198', '347,203 367,201'];

export function drawEyes(colors: EyeColors): Markup {
  return stackLayers(
    ...[NEAR_EYE, FAR_EYE].flatMap(({ opening, upperLid, lowerLid, crease, pupil }) => [
      fillShape(opening, colors.sclera),
      clipToShape(
        opening,
        fillCircle(pupil.x, pupil.y, 9.3, colors.iris),
        fillCircle(pupil.x, pupil.y, 5, colors.line),
      ),
      strokeTapered(upperLid, colors.line, 4.4),
      strokeTapered(crease, colors.line, 2.3, { opacity: 0.7 }),
      strokeTapered(lowerLid, colors.line, 1.4, { opacity: 0.6 }),
      fillCircle(pupil.x - 3.5, pupil.y - 2.5, 1.8, '#ffffff'),
    ]),
  );
}

/** The rims are about twice life thickness, so that they survive at 30 mm. */
export function drawSpectacles(color: string): Markup {
  return stackLayers(
    ...LENSES.map((lens) => strokeOutline(lens, color, 4.2)),
    ...[BRIDGE, ...TEMPLE_ARMS].map((line) => strokeLine(line, color, 4.2)),
  );
}
