import testSequencer from '@jest/test-sequencer';

const isAndroidAcceptanceTest = ({ context }) =>
  context.config.displayName.name === 'acceptance-android';

/** Starts one worker on Android, so that two workers do not both fill the cold cache of iOS. */
export default class PlatformSequencer extends testSequencer.default {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const androidTest = sortedTests.find(isAndroidAcceptanceTest);
    if (!androidTest) return sortedTests;
    return [androidTest, ...sortedTests.filter((test) => test !== androidTest)];
  }
}
