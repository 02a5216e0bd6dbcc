// The few constructions of biodata rows that word-for-word replacement would garble.
import { LABELS, toKey } from './glossary';
import { detachPostposition } from './inflection';
import { LETTERS, WORD_PATTERN } from './tokens';

const WORD_END = `(?![${LETTERS}])`;
const PLURAL_COUNT = '([2-9]|दोन|दो|तीन|चार)';

/** Postpositions that become a preposition at the start of their phrase. */
const PREPOSITIONS = Object.entries({
  'जवळ|शेजारी|के पास|के निकट': 'Near',
  'समोर|के सामने': 'Opposite',
  'मागे|पाठीमागे|के पीछे': 'Behind',
  '(?:येथे|मध्ये|में) (?:कार्यरत|नोकरीला|नोकरीस|नोकरी|नौकरी|जॉब)': 'Working at',
  '(?:म्हणून|पदावर|के पद पर|पद पर|के रूप में) कार्यरत': 'Working as',
  '(?:मधून|येथून|से) (?:सेवानिवृत्त|निवृत्त)': 'Retired from',
  '(?:येथे|मध्ये) स्थायिक': 'Settled in',
}).map(([source, english]) => ({ pattern: new RegExp(`(?: च्या)? (?:${source})${WORD_END}`), english }));

/** A phrase starts after leading spaces, and after a house number, a dash or रा. in its clause. */
const BEFORE_PHRASE = /^(?:.*(?:\d[.]?|-|रा\.) )? */;
const CLAUSE = /[^,;:()\r\n]+/g;
/** A whole line, or its part before a colon. */
const LABEL = /^[^:\r\n]+/gm;

/** Applied in order. */
const REWRITES: readonly [pattern: RegExp, replacement: string][] = [
  // A Devanagari ending on a Latin word: TCSमध्ये.
  [new RegExp(`([A-Za-z])(?=[${LETTERS}])`, 'g'), '$1 '],
  // A final copula: एक भाऊ आहे is One Brother.
  [/ (?:आहे|आहेत|है|हैं)(?=[.,;)]|$)/gm, ''],
  [/वर्तमान में/g, 'Currently'],
  // A workplace before a job: बँकेत लिपिक is Bank, Clerk.
  [/ (?:येथे|येथील|मध्ये|में) (?!कार्यरत|नोकरी|नौकरी|जॉब|स्थायिक)/g, ', '],
  [/ (?:येथे|मध्ये|में)(?=[.,;)]|$)/gm, ''],
  // Nouns whose plural equals their singular.
  [new RegExp(`${PLURAL_COUNT} ((?:लहान|छोटे) )?(?:भाऊ|भाई)${WORD_END}`, 'g'), '$1 $2Brothers'],
  [new RegExp(`${PLURAL_COUNT} (?:मोठे भाऊ|बडे भाई)${WORD_END}`, 'g'), '$1 Elder Brothers'],
  // As a value, व्यवसाय is Business.
  [/(^|[ (])व्यवसाय(?= ?[:-])/gm, '$1Occupation'],
  // A range: २८ ते ३२.
  [/(\d) (?:ते|से) (?=\d)/g, '$1 to '],
  // A rate: ४५००० रु. महिना.
  [/(रु\.?|रुपये|हजार|\/-) महिना(?=[\s.,;)]|$)/g, '$1 per month'],
  // Ordinals: २ रा मजला, १२ वी. Before a dot or minutes, वा is "o'clock".
  [new RegExp(`\\b1 ?(?:ला|ली)${WORD_END}`, 'g'), '1st'],
  [/\b2 ?(?:रा|री|रे)(?= )/g, '2nd'],
  [/\b3 ?(?:रा|री|रे)(?= )/g, '3rd'],
  [new RegExp(`([04-9]|1[1-3]) ?(?:था|थी|थे|वा(?![.]| \\d)|वी|वे|वीं)${WORD_END}`, 'g'), '$1th'],
];

function translateLabel(label: string): string {
  const term = label.trim();
  const definition = LABELS.get(toKey(term));
  return definition ? label.replace(term, definition.english) : label;
}

function movePostposition(clause: string): string {
  const preposition = PREPOSITIONS.find(({ pattern }) => pattern.test(clause));
  if (!preposition) return clause;
  const index = clause.search(preposition.pattern);
  const phrase = clause.slice(0, index).replace(BEFORE_PHRASE, `$&${preposition.english} `);
  return phrase + clause.slice(index).replace(preposition.pattern, '');
}

/** Returns `text`, from `normalizeInput`, in English word order. Its remaining words are still Devanagari. */
export function rewritePhrases(text: string): string {
  const detached = text.replace(LABEL, translateLabel).replace(WORD_PATTERN, detachPostposition);
  const rewritten = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    detached,
  );
  return rewritten.replace(CLAUSE, movePostposition);
}
