import {execFileSync} from 'node:child_process';

const brokenRules = (file, source) => {
  const command = [
    'eslint',
    '--stdin',
    '--stdin-filename',
    file,
    '--format',
    'json',
  ];
  try {
    execFileSync('npx', command, {input: `import '${source}';\n`});
    return [];
  } catch ({stdout}) {
    return JSON.parse(stdout)[0].messages.map(({ruleId}) => ruleId);
  }
};

test.each([
  ['core/sample.ts', '../store/rigs', ['import/no-restricted-paths']],
  ['views/kit/Sample.tsx', '../sun/Sun', ['import/no-restricted-paths']],
  [
    'helpers/sample.ts',
    'react-native-vision-camera',
    ['no-restricted-imports'],
  ],
  ['views/kit/Sample.tsx', '../../components/Page', []],
])('%s importing %s breaks %j', (file, source, rules) => {
  expect(brokenRules(file, source)).toEqual(rules);
});
