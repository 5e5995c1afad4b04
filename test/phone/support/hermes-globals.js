// Removes what Node provides and React Native 0.86 on Hermes does not.
const iteratorPrototype = Object.getPrototypeOf(
  Object.getPrototypeOf([].values()),
);

const MISSING_PROPERTIES = [
  [
    global,
    [
      'BroadcastChannel',
      'Buffer',
      'crypto',
      'FinalizationRegistry',
      'MessageChannel',
      'ReadableStream',
      'SharedArrayBuffer',
      'structuredClone',
      'TextDecoder',
      'WebAssembly',
    ],
  ],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
];

for (const [owner, propertyNames] of MISSING_PROPERTIES) {
  for (const propertyName of propertyNames) {
    delete owner[propertyName];
  }
}
