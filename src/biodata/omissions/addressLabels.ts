import { buildWordPattern } from './wordPattern';

const ADDRESS_WORD = /पत्ता|पत्ते|पता|[ॲएअ]ॅ?ड्रेस|add?ress?(?:es)?|addr|residence|निवासस्थान|निवास/;
const ADDRESS_ROW_LABEL = buildWordPattern(
  ADDRESS_WORD,
  /पिन(?: ?कोड)?|(?:घर|मकान|प्लॉट|फ्लॅट|फ्लैट) (?:नंबर|नं|क्रमांक|क्र)|जवळची खूण/,
  /add\.?$|pin(?: ?code)?|landmark|street|(?:house|plot|flat) (?:number|no)/,
);
/** "मूल निवास" is the native village. */
const NATIVE_PLACE_LABEL = /मू[ळल] निवास/;

const QUALIFIER =
  /(?:सध्याचा|कायमचा|घरचा|राहण्याचा|वर्तमान|स्थायी|घर का|current|present|permanent|home|office|postal|residential|e-?mail) /;
const INLINE_LABEL = buildWordPattern(
  new RegExp(`(?:मू[ळल] |${QUALIFIER.source})?(?:${ADDRESS_WORD.source}|add|landmark)`),
);
/** Text up to a semicolon, an unmatched bracket or the end of a line that does not end in a comma. */
const ADDRESS_TEXT = /(?:,\n|\([^()\n]*\)?|[^();|\n])*/;
const LABELLED_ADDRESS = new RegExp(
  `${INLINE_LABEL.source}\\.? ?[:=–-][ :=–-]*\\n?${ADDRESS_TEXT.source}`,
  'gi',
);

/** Many people type a visarga for the colon, or only a space. "पता नहीं" means "not known". */
const LABEL_WITHOUT_COLON = /(पत्ता|address|पता(?=ः))(?:ः| (?![:=–-]))/gi;

export function isAddressLabel(label: string): boolean {
  return ADDRESS_ROW_LABEL.test(label) && !NATIVE_PLACE_LABEL.test(label);
}

/** Removes each "पत्ता: …" or "Address: …" part of `text`, but not the line breaks in it. */
export function removeLabelledAddresses(text: string): string {
  return text.replace(LABEL_WITHOUT_COLON, '$1:').replace(LABELLED_ADDRESS, (match, boundary: string) => {
    if (NATIVE_PLACE_LABEL.test(match)) return match;
    return boundary + match.slice(boundary.length).replace(/.+/g, '');
  });
}
