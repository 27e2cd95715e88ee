// Built-ins that Node and browsers have, and that Hermes and Expo's runtime lack on a phone.
// Jest and the preview cannot detect their use. Review the lists when React Native is upgraded.
const message = 'Hermes does not implement it.';

const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'localStorage',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

// `formatToParts` is missing from Intl.NumberFormat on iOS only.
const MISSING_METHODS = [
  'formatRange',
  'formatToParts',
  'getOrInsert',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
];

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
  ' > CallExpression.object[callee.property.name=/^(entries|keys|matchAll|values)$/]' +
  ":not([callee.object.name='Object'])";

module.exports = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: ITERATOR_HELPER_SELECTOR,
      message: 'Hermes has no iterator helpers: spread the iterator into an array.',
    },
  ],
};
