import type { GlossaryEntries } from './entries';

export const FUNCTION_WORDS: GlossaryEntries = {
  'व|आणि|और|एवं|तथा|अँड|ॲन्ड|एंड': 'and',
  'किंवा|अथवा|या': 'or',
  'इतर|अन्य': 'Other',
  अधिक: 'More',
  'सर्व|सभी|समस्त': 'All',
  'दोन्ही|दोघे|दोघी|दोघेही|दोघीही|दोनों': 'Both',
  'नाही|नाहीत|नहीं|कोई नहीं': 'None',
  'होय|हाँ': 'Yes',
  'इत्यादी|आदि': 'etc.',
  // An initial, not the conjunction.
  'व.': 'V.',
  एक: 'One',
  'दोन|दो': 'Two',
  तीन: 'Three',
  चार: 'Four',
  'पाच|पाँच': 'Five',
  'सहा|छह': 'Six',
  सात: 'Seven',
  आठ: 'Eight',
  'नऊ|नौ': 'Nine',
  'दहा|दस': 'Ten',
  'पहिला|पहला|पहली': 'First',
  'दुसरा|दुसरी': 'Second',
  'तिसरा|तिसरी': 'Third',
  'चौथा|चौथी': 'Fourth',
};
