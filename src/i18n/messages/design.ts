import type { Localized } from '../language';

export const DESIGN = {
  filter: { mr: 'डिझाइनचे प्रकार', hi: 'डिज़ाइन के प्रकार', en: 'Kinds of design' },
  lowInk: { mr: 'झेरॉक्ससाठी योग्य', hi: 'फ़ोटोकॉपी के लायक', en: 'Good for photocopies' },
} satisfies Record<string, Localized>;

export const DESIGN_FILTERS = {
  all: { mr: 'सर्व', hi: 'सभी', en: 'All' },
  traditional: { mr: 'पारंपरिक', hi: 'पारंपरिक', en: 'Traditional' },
  simple: { mr: 'साधे', hi: 'सादे', en: 'Simple' },
  modern: { mr: 'आधुनिक', hi: 'आधुनिक', en: 'Modern' },
} satisfies Record<string, Localized>;
