// A PDF embeds only our faces, so a word that needs a system font (an emoji, Gujarati) becomes a picture.
import { FACE_CHARACTERS } from '../generated/fonts/characters';
import type { ImageItem, WordItem } from '../scene';
import { withCanvas } from './canvas';
import { paintItem } from './paintItem';
import { PRINT_SCALE } from './printPictures';

const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;
const PADDING_PX = 2;

export function hasGlyphs({ text, faceId }: WordItem): boolean {
  const characters = FACE_CHARACTERS[faceId] ?? '';
  return Array.from(text).every(
    (character) => characters.includes(character) || INVISIBLE_CHARACTER.test(character),
  );
}

/** The source of the returned item is a transparent PNG as a `data:` URI. */
export function renderWordPicture(word: WordItem, language: string): ImageItem<string> {
  const metrics = withCanvas({ width: 1, height: 1, language }, (context) => {
    context.font = word.font;
    return context.measureText(word.text);
  });
  const x = word.x - metrics.actualBoundingBoxLeft - PADDING_PX;
  const y = word.baselineY - metrics.actualBoundingBoxAscent - PADDING_PX;
  const width = Math.ceil((word.x + metrics.actualBoundingBoxRight + PADDING_PX - x) * PRINT_SCALE);
  const height = Math.ceil(
    (word.baselineY + metrics.actualBoundingBoxDescent + PADDING_PX - y) * PRINT_SCALE,
  );

  const source = withCanvas({ width, height, language }, (context) => {
    context.scale(PRINT_SCALE, PRINT_SCALE);
    context.translate(-x, -y);
    paintItem(context, word);
    return context.canvas.toDataURL('image/png');
  });
  return { kind: 'image', source, rect: { x, y, width: width / PRINT_SCALE, height: height / PRINT_SCALE } };
}
