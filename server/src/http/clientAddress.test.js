import { expect, it } from 'vitest';

import { getClientAddress } from './clientAddress.js';

it.each([
  [0, 'forged, client', 'peer'],
  [1, 'forged, client', 'client'],
  [2, 'forged, client, proxy', 'client'],
  [1, undefined, 'peer'],
])('with %i trusted proxies, reads X-Forwarded-For %j as %s', (proxyCount, header, expected) => {
  const request = { headers: { 'x-forwarded-for': header }, socket: { remoteAddress: 'peer' } };

  expect(getClientAddress(request, proxyCount)).toBe(expected);
});
