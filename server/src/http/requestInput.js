import { describeIssue } from '@guzhi/contract/fieldErrors';
import getRawBody from 'raw-body';

import { ApiError, createInputError } from './ApiError.js';
import { runWithBodyTimeout } from './httpServer.js';

export const parseInput = (schema, input) => {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const fields = {};
  for (const issue of result.error.issues) {
    fields[issue.path[0] ?? 'request'] ??= describeIssue(issue);
  }
  throw createInputError(fields);
};

/** Reads from Node's request, because Hono's `bodyLimit` builds a slower web stream for it. */
export const readJsonBody = async (request, maxBytes) => {
  try {
    const length = request.headers['content-length'];
    const text = await runWithBodyTimeout(request, () =>
      getRawBody(request, { length, limit: maxBytes, encoding: true }),
    );
    return JSON.parse(text || '{}');
  } catch (error) {
    if (error.type === 'entity.too.large') {
      throw new ApiError('too_large', `the request body must be at most ${maxBytes} bytes`);
    }
    throw new ApiError('invalid_input', 'the request body must be valid JSON');
  }
};
