// Node has these and Hermes does not, so code that needs one must fail here too.
delete Array.prototype.toSorted;
delete global.TextDecoder;
delete global.structuredClone;
for (const name of [
  'PluralRules',
  'Locale',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
]) {
  delete Intl[name];
}
