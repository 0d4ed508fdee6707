import {parse} from 'csv-parse/sync';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Check, Row} from './check';

const MISSES_SHOWN = 10;

const CHECKS_FOLDER = path.join(__dirname, 'checks');
const CHECKS = readdirSync(CHECKS_FOLDER).flatMap(
  file => (require(path.join(CHECKS_FOLDER, file)) as {checks: Check[]}).checks,
);

const verify = (folder: string): boolean => {
  const present = readdirSync(folder);
  const read = (file: string): Row[] =>
    parse(readFileSync(path.join(folder, file)), {
      columns: true,
      bom: true,
      skip_empty_lines: true,
    });
  const runnable = CHECKS.filter(({files}) =>
    files.every(file => present.includes(file)),
  );

  const findings = runnable.map(({files, run}) => {
    const finding = run(...files.map(read));
    const {compared, worst, misses, notes = []} = finding;
    console.log(
      `${files[0]}: ${compared} compared, worst error ${worst}, ${misses.length} missed`,
    );
    [...misses.slice(0, MISSES_SHOWN), ...notes].forEach(line =>
      console.log(`  ${line}`),
    );
    return finding;
  });

  const unchecked = present.filter(
    file => !runnable.some(({files}) => files.includes(file)),
  );
  console.log(`Not checked: ${unchecked.join(', ') || 'none'}`);
  if (!findings.some(({compared}) => compared > 0)) {
    console.error(`Found nothing to check in ${folder}`);
    return false;
  }
  return findings.every(({misses}) => !misses.length);
};

const [given] = process.argv.slice(2);
const folder = given && path.resolve(process.env.INIT_CWD ?? '.', given);
if (!folder || !existsSync(folder)) {
  console.error('Name a folder of reference files: npm run verify -- <folder>');
  process.exit(2);
}
process.exitCode = verify(folder) ? 0 : 1;
