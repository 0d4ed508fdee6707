// Usage: node scripts/buildReportFont.js DejaVuSansCondensed.ttf
// Needs pyftsubset, from fontTools.
const {execFileSync} = require('node:child_process');
const {mkdtempSync, readFileSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');

const LATIN = '20-7E,A0-24F,259,2B9-2BC,300-30C,323,1E00-1EFF';
const GREEK = '370-3CE';
const CYRILLIC = '400-52F';
const PUNCTUATION = '2010-2027,2030-2044';
const SIGNS =
  '20A0-20BF,2116,2122,2153-215E,2190-2195,2212,221E,2248,2260,2264-2265,2605-2606,2713-2718,FFFD';

const subset = path.join(mkdtempSync(path.join(tmpdir(), 'font-')), 'font.ttf');
execFileSync('pyftsubset', [
  process.argv[2],
  `--unicodes=${[LATIN, GREEK, CYRILLIC, PUNCTUATION, SIGNS].join()}`,
  '--no-hinting',
  // With no kerning or ligatures, a line is as wide as the sum of its characters.
  '--drop-tables+=GSUB,GPOS,GDEF,kern,MATH,FFTM',
  // The licence must travel with every copy.
  '--name-IDs+=13',
  `--output-file=${subset}`,
]);
writeFileSync(
  path.join(__dirname, '../data/fonts/reportFont.ts'),
  `/** DejaVu Sans Condensed as base64, written by scripts/buildReportFont.js. See LICENCE.txt. */
export const REPORT_FONT: string =
  '${readFileSync(subset, 'base64')}';
`,
);
