import { expect, it } from 'vitest';

import { getClientAddress, getClientNetwork } from './clientAddress.js';

it.each([
  [0, 'forged, client', 'peer'],
  [1, 'forged, client', 'client'],
  [2, 'forged, client, proxy', 'client'],
  [1, undefined, 'peer'],
])('with %i trusted proxies, reads X-Forwarded-For %j as %s', (proxyCount, header, expected) => {
  const request = { headers: { 'x-forwarded-for': header }, socket: { remoteAddress: 'peer' } };

  expect(getClientAddress(request, proxyCount)).toBe(expected);
});

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['::ffff:c000:207', '192.0.2.7'],
  ['2001:db8:1:2::1', '2001:db8:1:2::/64'],
  ['2001:0DB8:1:2:a:b:c:d', '2001:db8:1:2::/64'],
  ['fe80::1%eth0', 'fe80::/64'],
  ['unknown', 'unknown'],
])('maps the address %s to the network %s', (address, expectedNetwork) => {
  expect(getClientNetwork(address)).toBe(expectedNetwork);
});
