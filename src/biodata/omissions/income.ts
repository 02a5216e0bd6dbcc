const INCOME_LABEL =
  /उत्पन्न|पगार|वेतन|मिळकत|पॅकेज|पैकेज|सैलरी|तनख्वाह|आमदनी|(?:^|(?:की|वार्षिक|मासिक) )आय(?=$|[ :-]+[₹र0-9०-९])|income|salary|package|\bctc\b/i;
const PERIOD =
  /(?:वार्षिक|मासिक|दरमहा|प्रतिमाह|प्रति (?:माह|महिना|वर्ष)|सालाना|annual(?:ly)?|monthly|(?:per|a) (?:month|year|annum)|p\.[am]\.?)/
    .source;
const CURRENCY = /(?:₹|रुपये|रु\.?|\brs\.?|\binr)/.source;
const AMOUNT =
  /[0-9०-९](?:[0-9०-९,.]{0,14}[0-9०-९])?(?: ?(?:लाख|हजार|हज़ार|lakhs?|lacs?|k\b))?(?: ?(?:रुपये|रु\.|\/-))?/
    .source;
const MONEY = `(?:${CURRENCY} ?)?${AMOUNT}(?: ?(?:-|–|ते|से|to) ?${AMOUNT})?`;
/** An amount after a word for income, or with a period such as "a year". */
const INCOME_IN_TEXT = new RegExp(
  [
    `(?:${PERIOD} ?)?(?:${INCOME_LABEL.source})[ :-]{0,4}(?:${PERIOD} )?${MONEY}(?: ?lpa)?(?: ${PERIOD})?`,
    `${MONEY} ?(?:lpa\\b|${PERIOD})`,
    `${PERIOD} ${MONEY}`,
  ].join('|'),
  'gim',
);

export function isIncomeLabel(label: string): boolean {
  return INCOME_LABEL.test(label);
}

export function removeIncomes(text: string): string {
  return text.replace(INCOME_IN_TEXT, '');
}
