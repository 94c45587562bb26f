import { execFile, spawn } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from '@guzhi/dev/server/network.js';
import { createS3Storage } from '@guzhi/server/src/adapters/s3Storage.js';
import { afterAll, vi } from 'vitest';

const SERVICES = ['master', 'volume', 'filer', 's3'];
const PORT_OPTIONS = SERVICES.flatMap((service) => [`-${service}.port`, `-${service}.port.grpc`]);

const FIXED_ARGUMENTS = [
  '-s3',
  '-s3.config=s3.json',
  '-dir=.',
  '-ip=127.0.0.1',
  '-ip.bind=127.0.0.1',
  '-master.telemetry=false',
  '-master.peers=none',
  '-s3.iam=false',
  '-s3.port.iceberg=0',
];

// Below the ephemeral range, where another test's server could take a port before SeaweedFS does.
const buildPortArguments = async () => {
  const firstPort = randomInt(20_000, 30_000);
  const ports = await Promise.all(PORT_OPTIONS.map((_, index) => findFreePort(firstPort + index)));
  return new Map(PORT_OPTIONS.map((option, index) => [option, ports[index]]));
};

// The first write creates the bucket. The second can block for 15 s while SeaweedFS adds volumes.
const probeStorage = async (settings) => {
  const storage = createS3Storage(settings);
  await storage.writeFile('first-probe.js', import.meta.filename);
  await storage.writeFile('second-probe.js', import.meta.filename);
};

const runAdminCommands = async (portArguments, commands) => {
  const ports = `${portArguments.get('-master.port')}.${portArguments.get('-master.port.grpc')}`;
  const result = promisify(execFile)('weed', [
    '-logtostderr',
    'shell',
    `-master=127.0.0.1:${ports}`,
  ]);
  result.child.stdin.end(`${commands.join('\n')}\n`);
  await result;
};

/** Runs SeaweedFS on loopback until the end of the test file. */
export const startSeaweedfs = async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'guzhi-seaweedfs-'));
  const portArguments = await buildPortArguments();
  const settings = {
    endpoint: `http://127.0.0.1:${portArguments.get('-s3.port')}`,
    bucket: 'guzhi-media',
    region: 'us-east-1',
    accessKeyId: 'guzhi',
    secretAccessKey: randomUUID(),
  };

  const credentials = [{ accessKey: settings.accessKeyId, secretKey: settings.secretAccessKey }];
  const identities = [{ name: 'guzhi', credentials, actions: ['Admin'] }];
  const configPath = path.join(directory, 's3.json');
  await writeFile(configPath, JSON.stringify({ identities }));

  const socketArguments = ['filer', 's3'].map(
    (name) => `-${name}.localSocket=${directory}/${name}.sock`,
  );
  const child = spawn(
    'weed',
    [
      '-logtostderr',
      'server',
      ...FIXED_ARGUMENTS,
      ...socketArguments,
      ...[...portArguments].flat(),
    ],
    { cwd: directory, stdio: 'ignore', env: { PATH: process.env.PATH, TMPDIR: directory } },
  );
  const exit = once(child, 'exit');
  afterAll(async () => {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
    // No option moves these sockets.
    for (const service of SERVICES) {
      const port = portArguments.get(`-${service}.port.grpc`);
      await rm(`/tmp/seaweedfs-${service}-grpc-${port}.sock`, { force: true });
    }
  });

  // SeaweedFS compares a bucket's size with its quota only when it is told to.
  const setQuota = (megabytes) =>
    runAdminCommands(portArguments, [
      `s3.bucket.quota -name=${settings.bucket} -op=set -sizeMB=${megabytes}`,
      's3.bucket.quota.enforce -apply',
    ]);

  await vi.waitFor(() => probeStorage(settings), { timeout: 120_000, interval: 250 });
  return { settings, setQuota };
};

export const buildS3Env = ({ endpoint, bucket, accessKeyId, secretAccessKey }) => ({
  MEDIA_DIRECTORY: '',
  S3_ENDPOINT: endpoint,
  S3_BUCKET: bucket,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
});
