const message = 'Hermes lacks this built-in. Node and browsers have it, so no test would fail.';

const MISSING_GLOBALS = ['Buffer', 'Iterator', 'Temporal', 'crypto'];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = ['throwIfAborted', 'toSorted'];

const ITERATOR_HELPER_CALL =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  ' > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

export const hermesRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map((property) => ({ property, message })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message },
    { selector: ITERATOR_HELPER_CALL, message },
  ],
};
