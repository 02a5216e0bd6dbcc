/** Families with CSS weights 400 and 700. */
export const BODY_FONT_IDS = ['noto-sans', 'noto-serif', 'mukta'] as const;
/** Families with CSS weight 700 only. */
export const DISPLAY_FONT_IDS = ['baloo', 'poppins', 'kalam', 'inknut'] as const;

export type BodyFontId = (typeof BODY_FONT_IDS)[number];
/** Also the CSS family name. */
export type FontId = BodyFontId | (typeof DISPLAY_FONT_IDS)[number];
export type FontWeight = 400 | 700;

/** One font file. */
export interface Face {
  id: string;
  family: FontId;
  weight: FontWeight;
}

export function getFaceId(family: string, weight: number): string {
  return `${family}-${weight}`;
}

function createFace(family: FontId, weight: FontWeight): Face {
  return { id: getFaceId(family, weight), family, weight };
}

export const FACES: readonly Face[] = [
  ...BODY_FONT_IDS.flatMap((family) => [createFace(family, 400), createFace(family, 700)]),
  ...DISPLAY_FONT_IDS.map((family) => createFace(family, 700)),
];

/** Returns the faces that a design with `fonts` can use. */
export function listFaces(fonts: { body: FontId; display: FontId }): Face[] {
  return FACES.filter(
    ({ family, weight }) => family === fonts.body || (family === fonts.display && weight === 700),
  );
}
