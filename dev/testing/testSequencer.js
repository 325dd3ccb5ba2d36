const { default: Sequencer } = require('@jest/test-sequencer');

const isNodeTest = ({ context }) => context.config.displayName.name === 'node';
const isScreenTest = ({ path }) => /src.__tests__/.test(path);

/**
 * Starts one screen test, and runs the Node tests beside it. On a cold cache, workers that load
 * React Native at the same time each transform all of it.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstTests = [
      ...sortedTests.filter(isScreenTest).slice(0, 1),
      ...sortedTests.filter(isNodeTest),
    ];
    return [...new Set([...firstTests, ...sortedTests])];
  }
};
