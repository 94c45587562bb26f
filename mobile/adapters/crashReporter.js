const STACK_FRAME_PATTERN = /^\s+at /;

const DISABLED_REPORTER = { setUserId: () => {}, recordError: () => {} };

/** Keeps only the name, code and stack frames: any other part may hold a token or user content. */
const redactError = (error) => {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);

  const { name, code, message, stack = '' } = error;
  const redactedError = new Error([name, code].filter(Boolean).join(' '));
  const frames = stack
    .replace(`: ${message}`, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  redactedError.stack = [redactedError.message, ...frames].join('\n');
  return redactedError;
};

// Crashlytics installs a global handler that would upload the message of an uncaught error.
const redactUncaughtErrors = () => {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
};

export const createCrashReporter = ({ isCrashReportingEnabled }) => {
  if (!isCrashReportingEnabled) return DISABLED_REPORTER;

  // Loaded late, because a build without the Firebase files does not link the native module.
  const { getCrashlytics, recordError, setUserId } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // Debug builds collect nothing, and keep their full error messages.
  if (crashlytics.isCrashlyticsCollectionEnabled) redactUncaughtErrors();

  return {
    setUserId: (userId) => {
      setUserId(crashlytics, userId ?? '');
    },
    recordError: (error) => recordError(crashlytics, redactError(error)),
  };
};
