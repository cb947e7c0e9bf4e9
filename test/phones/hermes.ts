/** What Node has and the phones' JavaScript engine does not. */
const MISSING: [object, string[]][] = [
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
  [globalThis, ['crypto']],
];

for (const [owner, names] of MISSING) for (const name of names) Reflect.deleteProperty(owner, name);
