import { createBiodata } from '../../biodata/createBiodata';
import { createCustomField } from '../../biodata/fields';
import type { Biodata } from '../../biodata/model';
import { PASTE } from '../../i18n/messages/paste';
import type { PasteResult } from '../../paste';

export const LEFTOVER_FIELD_ID = 'leftover';

/** Text that was not understood goes into a hidden row, so that it is neither lost nor printed. */
export function toPastedBiodata(
  { fields, leftover, language, header }: PasteResult,
  createId: () => string,
): Biodata {
  const biodata = createBiodata(
    createId,
    new Date().toISOString(),
    fields.map(({ shown, ...field }) => field),
  );
  const leftoverField = {
    ...createCustomField(PASTE.leftover[language], 'personal', 'multiline'),
    id: LEFTOVER_FIELD_ID,
    value: leftover.join('\n'),
    hidden: true,
  };
  return {
    ...biodata,
    ...header,
    language,
    fields: leftover.length > 0 ? [...biodata.fields, leftoverField] : biodata.fields,
  };
}
