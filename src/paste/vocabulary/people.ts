import type { Localized } from '../../i18n/language';

/** Whom a label can be about. Marathi stems such as वडिलां take a `POSSESSIVES` ending. */
export const PEOPLE = {
  candidate: {
    mr: 'मुलगा, मुलगी, मुला, मुली, वरा, वर, वधू, उमेदवार, उमेदवारा, उपवर, उपवधू, स्वतः',
    hi: 'लड़का, लड़के, लड़की, आवेदक, अभ्यर्थी, वर, वधू, कन्या, प्रत्याशी, उम्मीदवार, युवक, युवती, स्वयं',
    en: 'candidate, boy, girl, bride, groom, applicant, self, mulga, mulgi, mula, muli, ladka, ladke, ladki',
  },
  father: {
    mr: 'वडील, वडिलां, पित्या, बाबा, पप्पा, वडील|वडिलांचे पालक|पालकां',
    hi: 'पिता [जी|श्री|अभिभावक|पालक], पापा, फादर',
    en: 'father [guardian], dad, daddy, papa, baba, vadil, vadila, vadilan, pita [ji]',
  },
  mother: {
    mr: 'आई, मातोश्री, माते',
    hi: 'माता [जी|श्री], माँ, मम्मी, मदर',
    en: 'mother, mom, mummy, aai, aie, aayi, mata [ji]',
  },
  siblings: {
    mr: '[एकूण] भावंडे|भावंड|भावंडां, भाऊ बहीण|बहिणी, बहीण भाऊ',
    hi: 'भाई बहन|बहनें|बहिन|बहनों, बहन भाई',
    en: '[no|number] [of] sibling, brother|brothers sister, bhavande, bhavand, bhau bahin, bhai bahan|behen|behan',
  },
  sibling: {
    mr: `[मोठा|मोठे|मोठ्या|लहान|धाकटा|छोटा|सख्खा|थोरला|विवाहित|अविवाहित|एकूण] भाऊ|भावा|बंधू,
      [मोठी|मोठ्या|लहान|धाकटी|छोटी|सख्खी|थोरली|विवाहित|अविवाहित|एकूण] बहीण|बहिणी|भगिनी`,
    hi: '[बड़ा|बड़े|छोटा|छोटे|विवाहित|अविवाहित] भाई|भाइयों|भैया, [बड़ी|छोटी|विवाहित|अविवाहित] बहन|बहनें|बहनों|दीदी',
    en: `[elder|younger|older|big|twin|married|unmarried|total] brother|sister|bro|sis, no|number of brother|sister,
      [motha|mothi|lahan|bada|bade|badi|chota|choti] bhau|bhava|bahin|bahini|bhai|bahan|behen|behan`,
  },
  maternalUncle: { mr: 'मामा', hi: 'मामा [जी]', en: 'maternal uncle, mama [ji]' },
  paternalUncle: {
    mr: 'काका, चुलते, चुलता, चुलत्यां',
    hi: 'चाचा [जी]',
    en: 'paternal uncle, kaka, chulte, chacha',
  },
  otherRelative: {
    mr: `आजोबा, आजी, आत्या, मावशी, मावसा, मामी, काकू, वहिनी, भावजय, भाऊजी, भावजी, दाजी, मेहुणे, मेहुणा, जावई, पालक,
      पालकां, चुलत|मामे|मावस|आते भाऊ|बहीण|काका|मामा, मोठे वडील|बाबा|काका, आई वडील|वडिलां|बाबा`,
    hi: 'दादा|दादी|नाना|नानी|ताऊ|बुआ|फूफा|मौसा|मौसी|जीजा|भाभी|चाची|मामी [जी], अभिभावक, माता पिता',
    en: `[maternal|paternal] grandfather|grandmother|grandparent|aunt, uncle, cousin, guardian, parent,
      brother|sister in law, ajoba, aji, atya, mavshi`,
  },
} satisfies Record<string, Localized>;

export type Person = keyof typeof PEOPLE;

export const POSSESSIVES: Localized = {
  mr: 'चे, चा, ची, च्या, चं',
  hi: 'का, की, के',
  en: 's, ch, che, chya, cha, chi, ka, ki, ke',
};

/** Words that add nothing to a person's label: "Father's details" means "Father". */
export const PERSON_DETAIL_WORDS = 'माहिती, तपशील, नावे, संख्या, विवरण, जानकारी, details, info, names';
