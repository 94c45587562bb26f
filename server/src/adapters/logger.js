import pino from 'pino';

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
