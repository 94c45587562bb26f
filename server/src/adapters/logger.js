import pino from 'pino';

const MAX_UNWRITTEN_BYTES = 4 * 1024 * 1024;

/** Writes in batches, because a write for each line takes 5% of a request's time. */
export const createBufferedOutput = (fileDescriptor) => {
  const output = pino.destination({
    dest: fileDescriptor,
    // At exit, the asynchronous mode retries a closed pipe forever.
    sync: true,
    minLength: 8192,
    maxLength: MAX_UNWRITTEN_BYTES,
    periodicFlush: 100,
  });
  // A log file on a full disk must not end the process. The next flush tries again.
  return output.on('error', () => {});
};

const findRootCause = (error) =>
  error.cause instanceof Error ? findRootCause(error.cause) : error;

// The message is left out: SQL and SMTP errors quote parameters and e-mail addresses in it.
export const describeError = (error) => {
  const { constructor, code, constraint } = findRootCause(error);
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return { type: constructor.name, code, constraint, stack: frames.map((frame) => frame.trim()) };
};

export const createLogger = (level, destination) =>
  pino({ level, serializers: { error: describeError } }, destination);
