import { describeIssue } from '@guzhi/contract/fieldErrors';

import { FakeApiError } from './FakeApiError.js';

/** Returns the path parameters if `request` matches, such as `{id}` for `/posts/:id`, else null. */
export const matchRequest = ({ method, path }, request) => {
  const pattern = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = method === request.method && pattern.exec(request.path);
  return match ? { ...match.groups } : null;
};

const parseInput = (schema, input) => {
  if (!schema) return input;
  const { data, error } = schema.safeParse(input, { reportInput: true });
  if (!error) return data;

  const fields = error.issues.map((issue) => [issue.path.join('.'), describeIssue(issue)]);
  throw new FakeApiError('invalid_input', { fields: Object.fromEntries(fields) });
};

/** Runs a route's handler between the contract's checks of its request and its response. */
export const runRoute = async (route, request, server) => {
  const result = await route.handle({
    params: matchRequest(route, request),
    query: parseInput(route.query, request.query),
    body: parseInput(route.body, request.body),
    headers: request.headers,
    user: server.user,
    token: server.token,
    records: server.records,
  });
  if (!route.response) return { status: 204, headers: {}, data: '' };
  return { status: route.status ?? 200, headers: {}, data: route.response.parse(result) };
};
