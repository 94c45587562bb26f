import { Hono } from 'hono';
import { expect, onTestFinished, test } from 'vitest';

import { findFreePort, findLanAddress, serveOnLoopback } from './network.js';

const LOOPBACK_INTERFACE = [{ family: 'IPv4', internal: true, address: '127.0.0.1' }];

test('findLanAddress skips loopback, IPv6 and virtual interfaces', () => {
  const interfaces = {
    lo: LOOPBACK_INTERFACE,
    docker0: [{ family: 'IPv4', internal: false, address: '198.51.100.1' }],
    wlan0: [
      { family: 'IPv6', internal: false, address: '2001:db8::1' },
      { family: 'IPv4', internal: false, address: '192.0.2.7' },
    ],
  };

  expect(findLanAddress(interfaces)).toBe('192.0.2.7');
});

test('findLanAddress returns loopback when the machine has no network', () => {
  expect(findLanAddress({ lo: LOOPBACK_INTERFACE })).toBe('127.0.0.1');
});

test('findFreePort returns another port when preferredPort is in use', async () => {
  const server = await serveOnLoopback(new Hono());
  onTestFinished(server.stop);
  const usedPort = Number(new URL(server.url).port);

  expect(await findFreePort(usedPort)).not.toBe(usedPort);
});
