import fc from 'fast-check';

fc.configureGlobal({seed: 2390, numRuns: 200});
