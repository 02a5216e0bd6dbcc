import type { Localized } from '../language';

// Options name the work or the event, not the person, so that no gender is needed.

export const OTHER_OPTION_LABEL: Localized = { mr: 'इतर', hi: 'अन्य', en: 'Other' };

export const EDUCATION_OPTIONS = {
  ssc: { mr: 'दहावी', hi: 'दसवीं', en: 'SSC (10th)' },
  hsc: { mr: 'बारावी', hi: 'बारहवीं', en: 'HSC (12th)' },
  iti: { mr: 'आय.टी.आय.', hi: 'आई.टी.आई.', en: 'ITI' },
  diploma: { mr: 'पदविका', hi: 'डिप्लोमा', en: 'Diploma' },
  graduate: { mr: 'पदवीधर', hi: 'स्नातक', en: 'Graduate' },
  postgraduate: { mr: 'पदव्युत्तर', hi: 'स्नातकोत्तर', en: 'Postgraduate' },
  phd: { mr: 'पीएच.डी.', hi: 'पीएच.डी.', en: 'Ph.D.' },
  ba: { mr: 'बी.ए.', hi: 'बी.ए.', en: 'B.A.' },
  bcom: { mr: 'बी.कॉम.', hi: 'बी.कॉम.', en: 'B.Com.' },
  bsc: { mr: 'बी.एस्सी.', hi: 'बी.एससी.', en: 'B.Sc.' },
  be: { mr: 'बी.ई.', hi: 'बी.ई.', en: 'B.E.' },
  btech: { mr: 'बी.टेक.', hi: 'बी.टेक.', en: 'B.Tech.' },
  bca: { mr: 'बी.सी.ए.', hi: 'बी.सी.ए.', en: 'BCA' },
  ma: { mr: 'एम.ए.', hi: 'एम.ए.', en: 'M.A.' },
  mcom: { mr: 'एम.कॉम.', hi: 'एम.कॉम.', en: 'M.Com.' },
  msc: { mr: 'एम.एस्सी.', hi: 'एम.एससी.', en: 'M.Sc.' },
  mtech: { mr: 'एम.टेक.', hi: 'एम.टेक.', en: 'M.Tech.' },
  mba: { mr: 'एम.बी.ए.', hi: 'एम.बी.ए.', en: 'MBA' },
  mca: { mr: 'एम.सी.ए.', hi: 'एम.सी.ए.', en: 'MCA' },
  msw: { mr: 'एम.एस.डब्ल्यू.', hi: 'एम.एस.डब्ल्यू.', en: 'MSW' },
  ded: { mr: 'डी.एड.', hi: 'डी.एड.', en: 'D.Ed.' },
  bed: { mr: 'बी.एड.', hi: 'बी.एड.', en: 'B.Ed.' },
  llb: { mr: 'एलएल.बी.', hi: 'एलएल.बी.', en: 'LL.B.' },
  ca: { mr: 'सी.ए.', hi: 'सी.ए.', en: 'CA' },
  mbbs: { mr: 'एम.बी.बी.एस.', hi: 'एम.बी.बी.एस.', en: 'MBBS' },
  bams: { mr: 'बी.ए.एम.एस.', hi: 'बी.ए.एम.एस.', en: 'BAMS' },
  bds: { mr: 'बी.डी.एस.', hi: 'बी.डी.एस.', en: 'BDS' },
  bpharm: { mr: 'बी.फार्म.', hi: 'बी.फार्म.', en: 'B.Pharm.' },
  nursing: { mr: 'नर्सिंग', hi: 'नर्सिंग', en: 'Nursing' },
} satisfies Record<string, Localized>;

export const OCCUPATION_OPTIONS = {
  government: { mr: 'शासकीय नोकरी', hi: 'सरकारी नौकरी', en: 'Government service' },
  private: { mr: 'खाजगी नोकरी', hi: 'निजी नौकरी', en: 'Private job' },
  business: { mr: 'स्वतःचा व्यवसाय', hi: 'अपना व्यवसाय', en: 'Own business' },
  farming: { mr: 'शेती', hi: 'खेती', en: 'Farming' },
  engineer: { mr: 'इंजिनिअर', hi: 'इंजीनियर', en: 'Engineer' },
  doctor: { mr: 'डॉक्टर', hi: 'डॉक्टर', en: 'Doctor' },
  advocate: { mr: 'वकील', hi: 'वकील', en: 'Advocate' },
  teaching: { mr: 'अध्यापन', hi: 'अध्यापन', en: 'Teaching' },
  nursing: { mr: 'नर्सिंग', hi: 'नर्सिंग', en: 'Nursing' },
  banking: { mr: 'बँक सेवा', hi: 'बैंक सेवा', en: 'Banking' },
  railways: { mr: 'रेल्वे सेवा', hi: 'रेल सेवा', en: 'Railways' },
  police: { mr: 'पोलीस सेवा', hi: 'पुलिस सेवा', en: 'Police' },
  defence: { mr: 'संरक्षण सेवा', hi: 'रक्षा सेवा', en: 'Defence' },
  studying: { mr: 'शिक्षण सुरू', hi: 'पढ़ाई जारी', en: 'Studying' },
  examPreparation: { mr: 'स्पर्धा परीक्षेची तयारी', hi: 'प्रतियोगी परीक्षा की तैयारी', en: 'Preparing for exams' },
  jobSearch: { mr: 'नोकरीच्या शोधात', hi: 'नौकरी की तलाश में', en: 'Looking for work' },
} satisfies Record<string, Localized>;

export const MARITAL_STATUS_OPTIONS = {
  neverMarried: { mr: 'अविवाहित', hi: 'अविवाहित', en: 'Never married' },
  divorced: { mr: 'घटस्फोटित', hi: 'तलाकशुदा', en: 'Divorced' },
  widowed: { mr: 'जोडीदाराचे निधन', hi: 'जीवनसाथी का निधन', en: 'Widowed' },
  awaitingDivorce: { mr: 'घटस्फोट प्रक्रिया सुरू', hi: 'तलाक की प्रक्रिया जारी', en: 'Awaiting divorce' },
} satisfies Record<string, Localized>;

export const COMPLEXION_OPTIONS = {
  fair: { mr: 'गोरा', hi: 'गोरा', en: 'Fair' },
  lightWheatish: { mr: 'निमगोरा', hi: 'हल्का गेहुँआ', en: 'Light wheatish' },
  wheatish: { mr: 'गव्हाळ', hi: 'गेहुँआ', en: 'Wheatish' },
  dusky: { mr: 'सावळा', hi: 'साँवला', en: 'Dusky' },
} satisfies Record<string, Localized>;
