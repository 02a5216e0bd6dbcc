import { fakePhone } from './fakePhone';

export function getLocales() {
  const { languageCode } = fakePhone;
  return [{ languageCode, countryCode: 'IN', languageTag: `${languageCode}-IN`, isRTL: false }];
}
