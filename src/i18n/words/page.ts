import type { Localized } from '../language';

export const PAGE_WORDS = {
  defaultTitle: { mr: 'बौद्ध विवाह बायोडाटा', hi: 'बौद्ध विवाह बायोडाटा', en: 'Buddhist Marriage Biodata' },
  fileNameSuffix: { mr: 'बायोडाटा', hi: 'बायोडाटा', en: 'Biodata' },
  shortFileNameSuffix: { mr: 'संक्षिप्त बायोडाटा', hi: 'संक्षिप्त बायोडाटा', en: 'Short Biodata' },
  defaultReligion: { mr: 'बौद्ध', hi: 'बौद्ध', en: 'Buddhist' },
  dateWithAge: { mr: '{date} (वय {age} वर्षे)', hi: '{date} (उम्र {age} वर्ष)', en: '{date} ({age} years)' },
  time: { mr: '{period} {clock} वाजता', hi: '{period} {clock} बजे', en: '{clock} {period}' },
  feet: { mr: '{feet} फूट', hi: '{feet} फुट', en: '{feet} ft' },
  feetAndInches: { mr: '{feet} फूट {inches} इंच', hi: '{feet} फुट {inches} इंच', en: '{feet} ft {inches} in' },
} satisfies Record<string, Localized>;

/** सरणं and सब्ब are Pali spellings, not misspelt Sanskrit. */
export const HEADER_LINES = {
  namo: { mr: '॥ नमो बुद्धाय ॥', hi: '॥ नमो बुद्धाय ॥', en: 'Namo Buddhaya' },
  jaibhim_namo: {
    mr: '॥ जय भीम ॥ नमो बुद्धाय ॥',
    hi: '॥ जय भीम ॥ नमो बुद्धाय ॥',
    en: 'Jai Bhim · Namo Buddhaya',
  },
  buddham: { mr: 'बुद्धं सरणं गच्छामि', hi: 'बुद्धं सरणं गच्छामि', en: 'Buddham Saranam Gacchami' },
  bhavatu: { mr: '॥ भवतु सब्ब मंगलं ॥', hi: '॥ भवतु सब्ब मंगलं ॥', en: 'Bhavatu Sabba Mangalam' },
} satisfies Record<string, Localized>;

export const SECTION_HEADINGS = {
  personal: { mr: 'वैयक्तिक माहिती', hi: 'व्यक्तिगत विवरण', en: 'Personal Details' },
  education: { mr: 'शिक्षण व व्यवसाय', hi: 'शिक्षा और व्यवसाय', en: 'Education and Work' },
  family: { mr: 'कौटुंबिक माहिती', hi: 'पारिवारिक विवरण', en: 'Family Details' },
  contact: { mr: 'संपर्क', hi: 'संपर्क', en: 'Contact' },
} satisfies Record<string, Localized>;
