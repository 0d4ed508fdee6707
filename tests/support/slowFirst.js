const Sequencer = require('@jest/test-sequencer').default;

const rank = ({path}) =>
  [/bundles/, /browser/, /./].findIndex(pattern => pattern.test(path));

/** Starts the long suites first, so that no worker is left with one at the end. */
module.exports = class SlowFirst extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => rank(a) - rank(b));
  }
};
