// Sample biodatas of an invented person, for tests, benchmarks and the pictures in the docs.
import { createBiodata } from '../../src/biodata/createBiodata';
import { createCustomField, createField } from '../../src/biodata/fields';
import { SECTIONS, type Biodata, type FieldKey, type NewField } from '../../src/biodata/model';
import { buildPhotoUri } from '../../src/biodata/photoUris';
import type { Language } from '../../src/i18n/language';

export const SAMPLE_TODAY = '2027-01-08';
export const SAMPLE_TIMESTAMP = '2027-01-08T06:00:00.000Z';
export const SAMPLE_NAME = 'प्रज्ञा सिद्धार्थ कांबळे';
/** Written by `npm run generate`; relative to the project root. */
export const SAMPLE_PORTRAIT_PATH = 'assets/generated/sample-portrait.jpg';
export const TYPICAL_ROW_COUNT = 25;

/** `stored` is a date, time or option key; `typed` is the text in Devanagari and in English. */
const TYPICAL_ROWS: { key: FieldKey; stored?: string; typed?: [string, string] }[] = [
  { key: 'name', typed: [SAMPLE_NAME, 'Pradnya Siddharth Kamble'] },
  { key: 'birthDate', stored: '1998-06-09' },
  { key: 'height', stored: '64' },
  { key: 'education', stored: 'be', typed: ['स्थापत्य अभियांत्रिकी', 'Civil Engineering'] },
  { key: 'occupation', stored: 'government', typed: ['कनिष्ठ अभियंता', 'Junior Engineer'] },
  {
    key: 'father',
    typed: ['आयु. सिद्धार्थ नामदेव कांबळे (निवृत्त मुख्याध्यापक)', 'Siddharth Namdev Kamble (retired headmaster)'],
  },
  { key: 'mother', typed: ['आयु. सुजाता सिद्धार्थ कांबळे (गृहिणी)', 'Sujata Siddharth Kamble (homemaker)'] },
  { key: 'phone', stored: '9000000101' },
  { key: 'birthTime', stored: '07:20' },
  { key: 'birthPlace', typed: ['नागपूर', 'Nagpur'] },
  { key: 'complexion', stored: 'wheatish' },
  { key: 'bloodGroup', stored: 'B+' },
  { key: 'maritalStatus', stored: 'neverMarried' },
  { key: 'hobbies', typed: ['वाचन, चित्रकला, विपश्यना', 'Reading, painting, Vipassana'] },
  { key: 'expectations', typed: ['सुशिक्षित, निर्व्यसनी, समजूतदार', 'Educated, kind and understanding'] },
  { key: 'income', typed: ['वार्षिक ₹ ८,४०,०००', '₹8,40,000 a year'] },
  { key: 'workLocation', typed: ['छत्रपती संभाजीनगर', 'Chhatrapati Sambhajinagar'] },
  {
    key: 'siblings',
    typed: [
      'भाऊ: हर्षवर्धन (एम.बी.ए., पुणे)\nबहीण: ॲड. ऋतुजा (विवाहित)',
      'Brother: Harshvardhan (MBA, Pune)\nSister: Adv. Rutuja (married)',
    ],
  },
  { key: 'maternalUncle', typed: ['आयु. प्रकाश कुऱ्हाडे, वर्धा', 'Prakash Kurhade, Wardha'] },
  { key: 'nativeVillage', typed: ['मु.पो. देवळी, जि. वर्धा', 'At Post Deoli, Dist. Wardha'] },
  { key: 'relatives', typed: ['मेश्राम, गायकवाड, वाघमारे, रामटेके', 'Meshram, Gaikwad, Waghmare, Ramteke'] },
  {
    key: 'address',
    typed: ['१४, मैत्री निवास, लक्ष्मीनगर, नागपूर ४४००२२', '14 Maitri Niwas, Laxminagar, Nagpur 440022'],
  },
  { key: 'secondPhone', stored: '9000000102' },
  { key: 'email', stored: 'kamble.family@example.com' },
];

function buildFields(language: Language, count: number): NewField[] {
  const isEnglish = language === 'en';
  const fields = TYPICAL_ROWS.slice(0, count).map(({ key, stored, typed }): NewField => {
    const text = typed?.[isEnglish ? 1 : 0];
    return { ...createField(key), value: stored ?? text ?? '', ...(stored && text ? { detail: text } : {}) };
  });
  for (let index = fields.length; index < count; index++) {
    const label = `${isEnglish ? 'Relative' : 'नातेवाईक'} ${index}`;
    const value = `${isEnglish ? 'Dharmendra Gajbhiye, Chandrapur' : 'आयु. धर्मेंद्र गजभिये, चंद्रपूर'} ${index}`;
    fields.push({
      ...createCustomField(label, SECTIONS[index % SECTIONS.length] ?? 'family', 'text'),
      value,
    });
  }
  return fields;
}

export interface SampleOptions extends Partial<Biodata> {
  /** Printed values, counting the name and the default religion. 1 gives the name alone. */
  rowCount?: number;
  hasPhoto?: boolean;
}

export function createSampleBiodata({
  rowCount = TYPICAL_ROW_COUNT,
  hasPhoto = true,
  ...overrides
}: SampleOptions = {}): Biodata {
  const { id = 'sample', language = 'mr' } = overrides;
  let idCount = 0;
  const biodata = createBiodata(
    () => `field-${idCount++}`,
    SAMPLE_TIMESTAMP,
    buildFields(language, Math.max(rowCount - 1, 1)),
  );
  const photo = {
    originalUri: buildPhotoUri(id, 'original'),
    croppedUri: buildPhotoUri(id, 'cropped'),
    studioUri: null,
    useStudio: false,
    studioJob: null,
  };
  return {
    ...biodata,
    id,
    fields: biodata.fields.filter((field) => rowCount > 1 || field.key !== 'religion'),
    photo: hasPhoto ? photo : null,
    ...overrides,
  };
}

/** Returns `biodata` with `changes` applied to the field that has `key`. */
export function updateField(biodata: Biodata, key: FieldKey, changes: Partial<NewField>): Biodata {
  return {
    ...biodata,
    fields: biodata.fields.map((field) => (field.key === key ? { ...field, ...changes } : field)),
  };
}
