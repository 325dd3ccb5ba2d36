const { default: Sequencer } = require('@jest/test-sequencer');

const isIosTest = ({ context }) => context.config.displayName.name === 'ios';

/**
 * Starts one screen test ahead of the others, which run last. On a cold cache, workers that start
 * screen tests at the same time each transform React Native.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const iosTests = sortedTests.filter(isIosTest);
    const otherTests = sortedTests.filter((test) => !isIosTest(test));
    return [...iosTests.slice(0, 1), ...otherTests, ...iosTests.slice(1)];
  }
};
