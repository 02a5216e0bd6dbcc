import {
  BorderStyle,
  LineRuleType,
  ShadingType,
  type IParagraphStyleOptions,
  type IStylesOptions,
} from 'docx';
import type { Palette } from '../../designs/frame';
import { DEFAULT_LANGUAGE, type Language } from '../../i18n/language';
import { toEighthPoints, toHalfPoints, toTwips } from './docxUnits';
import { FONT_FAMILY, LANGUAGE_TAGS, RULE_WIDTH } from './page';
import { TEXT_STYLE_IDS, type TextStyle, type TextStyleId, type TextStyles } from './textStyles';

type DocxStyle = TextStyleId | 'photo';

/** Shown in Word's style gallery, where one change restyles every row. */
const STYLE_NAMES: Record<DocxStyle, string> = {
  headerLine: 'Biodata Header Line',
  title: 'Biodata Title',
  name: 'Biodata Name',
  heading: 'Biodata Heading',
  label: 'Biodata Label',
  value: 'Biodata Value',
  photo: 'Biodata Photo',
};

export function getDocxStyleId(style: DocxStyle): string {
  return STYLE_NAMES[style].replace(/ /g, '');
}

/** A 1 pt font, because a line reserves room for descenders even under a picture. */
const PHOTO_STYLE: IParagraphStyleOptions = {
  id: getDocxStyleId('photo'),
  name: STYLE_NAMES.photo,
  run: { size: toHalfPoints(1) },
};

function createHeadingProperties(style: TextStyle, palette: Palette): IParagraphStyleOptions['paragraph'] {
  return {
    // A left indent would move the band as well.
    indent: { firstLine: toTwips(style.indent) },
    keepNext: true,
    outlineLevel: 0,
    shading: { type: ShadingType.CLEAR, fill: palette.tint },
    border: {
      bottom: { style: BorderStyle.SINGLE, size: toEighthPoints(RULE_WIDTH), color: palette.accent },
    },
  };
}

function createParagraphStyle(id: TextStyleId, style: TextStyle, palette: Palette): IParagraphStyleOptions {
  const size = toHalfPoints(style.fontSize);
  return {
    id: getDocxStyleId(id),
    name: STYLE_NAMES[id],
    quickFormat: true,
    run: {
      size,
      sizeComplexScript: size,
      bold: style.isBold,
      boldComplexScript: style.isBold,
      color: palette[style.color],
    },
    paragraph: {
      alignment: style.alignment,
      indent: { left: toTwips(style.indent) },
      spacing: {
        before: toTwips(style.spaceBefore),
        after: toTwips(style.spaceAfter),
        line: toTwips(style.lineHeight),
        lineRule: LineRuleType.EXACT,
      },
      ...(id === 'heading' && createHeadingProperties(style, palette)),
    },
  };
}

export function createDocxStyles(styles: TextStyles, palette: Palette, language: Language): IStylesOptions {
  // Word formats Devanagari with the complex-script properties. An English page can contain it too.
  const complexScriptLanguage = language === 'en' ? DEFAULT_LANGUAGE : language;
  return {
    default: {
      document: {
        run: {
          font: { ascii: FONT_FAMILY, hAnsi: FONT_FAMILY, cs: FONT_FAMILY },
          size: toHalfPoints(styles.value.fontSize),
          language: { value: LANGUAGE_TAGS.en, bidirectional: LANGUAGE_TAGS[complexScriptLanguage] },
          // The spelling checker would underline nearly every name.
          noProof: true,
        },
        paragraph: { spacing: { before: 0, after: 0 } },
      },
    },
    paragraphStyles: [
      ...TEXT_STYLE_IDS.map((id) => createParagraphStyle(id, styles[id], palette)),
      PHOTO_STYLE,
    ],
  };
}
