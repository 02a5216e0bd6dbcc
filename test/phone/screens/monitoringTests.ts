// Runs the real @sentry/react-native SDK, with `fetch` as the collector.
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceTypedText } from '../../../src/biodata/fields';
import type { Biodata } from '../../../src/biodata/model';
import { buildConfig } from '../../../src/buildConfig';
import { createSampleBiodata } from '../../support/sampleBiodata';
import { fakePhone } from '../fakes/fakePhone';
import { launchAtPreview } from './appLifecycle';
import { findElement, pressButtons, typeText } from './gestures';
import { waitUntil } from './waitUntil';

const MARKER = 'MARKER';
const MARKUP_PATTERN = /<style.*?<\/style>|<[^>]*>/gs;
/** The sample's birth date, birth time and phone numbers, which must be valid for an export to start. */
const VALIDATED_VALUES = ['1998-06-09', '07:20', '9000000101', '9000000102'];

function createMarkedBiodata(): Biodata {
  const biodata = createSampleBiodata({
    title: MARKER,
    titleLine: MARKER,
    headerLineKey: 'custom',
    customHeaderLine: MARKER,
  });
  const fields = biodata.fields.map((field) =>
    VALIDATED_VALUES.includes(field.value) ? field : replaceTypedText(field, MARKER),
  );
  return { ...biodata, fields };
}

export function defineMonitoringTests(): void {
  const { fetch } = globalThis;
  const { sentryDsn } = buildConfig;
  const { setItem } = AsyncStorage;
  let sentRequests = '';

  beforeEach(() => {
    sentRequests = '';
    buildConfig.sentryDsn = 'http://key@localhost/1';
    globalThis.fetch = async (...request) => {
      sentRequests += JSON.stringify(request);
      return new Response();
    };
  });

  afterEach(() => {
    globalThis.fetch = fetch;
    buildConfig.sentryDsn = sentryDsn;
    AsyncStorage.setItem = setItem;
  });

  test('errors that quote every field send no field to Sentry', async () => {
    await launchAtPreview(createMarkedBiodata());
    fakePhone.renderPdf = ({ html = '' }) =>
      Promise.reject(new RangeError(html.replace(MARKUP_PATTERN, ' ')));
    AsyncStorage.setItem = (_key, record) => Promise.reject(new TypeError(record));
    await pressButtons('save-pdf');
    await findElement('toast');
    await pressButtons('edit');
    await typeText('field-name', `${MARKER} typed`);
    fakePhone.setAppState('background');

    for (const expected of ['RangeError', 'TypeError', 'save.pdf'])
      await waitUntil(() => expect(sentRequests).toContain(expected));
    expect([MARKER, ...VALIDATED_VALUES].filter((value) => sentRequests.includes(value))).toEqual([]);
  });
}
