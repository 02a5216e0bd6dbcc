// ESLint rules for code that runs on a phone. TypeScript's libraries declare more than Hermes has.
const globals = require('globals');

/** The browser and Node globals that Hermes, React Native or Expo provides. */
const PROVIDED_GLOBALS = new Set([
  'AbortController',
  'AbortSignal',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'DOMException',
  'fetch',
  'Headers',
  'Intl',
  'performance',
  'process',
  'queueMicrotask',
  'Request',
  'requestAnimationFrame',
  'require',
  'Response',
  'setInterval',
  'setTimeout',
  'structuredClone',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
]);

const MISSING_GLOBALS = [
  ...Object.keys({ ...globals.browser, ...globals.node }).filter((name) => !PROVIDED_GLOBALS.has(name)),
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
];

const MISSING_STATIC_PROPERTIES = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = ['toSorted'];

const message = 'Hermes may not provide it.';

const hermesRules = {
  'no-restricted-globals': ['error', ...[...new Set(MISSING_GLOBALS)].map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_PROPERTIES).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message })),
  ],
};

module.exports = { hermesRules };
