// Words inside values, in addition to the app's own month, period and option names.
import type { DayPeriod } from '../../i18n/words/calendar';
import type { COMPLEXION_OPTIONS, MARITAL_STATUS_OPTIONS } from '../../i18n/words/pickerOptions';

export const MONTH_SYNONYMS = {
  1: 'jan, जाने, जन',
  2: 'feb, फेब्रु, फेब, फर',
  3: 'mar',
  4: 'apr, एप्रि, अप्रिल',
  5: 'mei',
  6: 'jun',
  7: 'jul',
  8: 'aug, ऑग, अगस्ट, ओगस्ट',
  9: 'sep, sept, सप्टें, सितम्बर',
  10: 'oct, ऑक्टो, अक्तूबर',
  11: 'nov, नोव्हें, नवम्बर',
  12: 'dec, डिसें, दिसम्बर',
};

export const WEEKDAYS = `सोमवार, मंगळवार, बुधवार, गुरुवार, बृहस्पतिवार, शुक्रवार, शनिवार, रविवार,
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, wed, thu, fri, sat, sun`;

export const DAY_PERIOD_SYNONYMS: Record<DayPeriod | 'am' | 'pm', string> = {
  dawn: 'प, पहाट, भोर, pahate',
  morning: 'स, सकाळ, सका, प्रातः, सवेरे, सुबेरे, sakali, subah',
  afternoon: 'दु, दुपार, दुपा, दिन, अपराह्न, noon, dupari, dopahar',
  evening: 'सा, सायं [काल], सांय, संध्या, संध्याकाळी, संध्याकाळ, sayankali, sandhyakali, sham',
  night: 'रा, रात्र, मध्यरात्री, मध्यरात्र, midnight, ratri, rat',
  am: 'am, एएम',
  pm: 'pm, पीएम',
};

/** Words that only say that the numbers beside them are a date or a time. */
export const CLOCK_WORDS = `वा, वाजता, वाजून, वाजुन, मि, मिनिटे, मिनिट, मिनिटांनी, रोजी, काल, बजे, बजकर, मिनट, पर, को, में,
  at, on, in, the, hrs, hr, hours, min, o, clock, ist, vajta, vajata, baje`;

export const NUMBER_WORDS = {
  1: 'एक, one',
  2: 'दोन, दो, two',
  3: 'तीन, three',
  4: 'चार, four',
  5: 'पाच, five',
  6: 'सहा, छह, six',
  7: 'सात, seven',
  8: 'आठ, eight',
  9: 'नऊ, नौ, nine',
  10: 'दहा, दस, ten',
  11: 'अकरा, ग्यारह, eleven',
  12: 'बारा, बारह, twelve',
};

export const NONE_WORDS = 'नाही, नाहीत, नहीं, निरंक, no, none, nil, nahi';

export const UNKNOWN_VALUES = `na, not known|available|applicable, unknown, dont know, mahit nahi,
  माहीत|माहिती|लागू|उपलब्ध नाही, पता|मालूम|ज्ञात|लागू नहीं`;

export const INCOME_PERIODS =
  'वार्षिक, मासिक, दरमहा, महिना, महिन्याचे, महिन्याचा, मंथली, सालाना, annual, monthly, yearly, per, month, year, annum, varshik, masik';

export const BLOOD_TYPES = { A: 'a, ए', B: 'b, बी', AB: 'ab, एबी', O: 'o, ओ' };
export const RH_FACTORS = {
  '+': 'positive, pos, plus, पॉझिटिव्ह, पॉजिटिव, पॉझिटिव, पॉसिटीव्ह, धनात्मक',
  '-': 'negative, neg, minus, निगेटिव्ह, नेगेटिव, निगेटिव, ऋणात्मक',
};

type OptionKey = keyof typeof COMPLEXION_OPTIONS | keyof typeof MARITAL_STATUS_OPTIONS;

/** Feminine forms and other spellings of an option's own word. */
export const OPTION_SPELLINGS: Partial<Record<OptionKey, string>> = {
  fair: 'गोरी',
  lightWheatish: 'निमगोरी',
  wheatish: 'गव्हाळी, गेहुँवा, गेहुँई',
  dusky: 'सावळी',
  neverMarried: 'अविवाहिता',
  divorced: 'घटस्फोटिता, divorcee',
};

/** Different words for an option. They select it and are kept as its detail. */
export const OPTION_SYNONYMS: Partial<Record<OptionKey, string>> = { widowed: 'विधवा, विधुर' };

/** Labels that name one kind of property. */
export const PROPERTY_KINDS = 'शेती, खेती, शेतजमीन, कृषि भूमि, जमीन, घर, मकान, land, sheti';

/** A form's hints in brackets after a label. */
export const FORMAT_HINTS = 'dd mm yyyy, hh mm, [in] cm|cms|ft|feet [inches], सेमी, फूट [इंच]';
