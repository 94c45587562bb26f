import pino from 'pino';

/** Standard output in batches, because a write for each line takes 5% of a request's time. */
export const createBufferedOutput = () =>
  pino.destination({
    sync: false,
    minLength: 8192,
    periodicFlush: 100,
    // Past this many unwritten bytes, lines are dropped, so a stalled reader cannot exhaust memory.
    maxLength: 16 * 1024 * 1024,
  });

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
