import { describe, expect, it } from 'vitest';

import { TEST_ENV } from '../test/testServer.js';
import { readConfig } from './config.js';

const VALID_ENV = {
  ...TEST_ENV,
  DATABASE_URL: 'postgres://127.0.0.1/guzhi',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MEDIA_DIRECTORY: 'media',
};

describe('readConfig', () => {
  it.each([
    'DATABASE_URL',
    'PORT',
    'PUBLIC_URL',
    'AUTH_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'SUPPORT_EMAIL',
    'MEDIA_DIRECTORY',
  ])('names %s when it is missing', (name) => {
    expect(() => readConfig({ ...VALID_ENV, [name]: '' })).toThrow(name);
  });

  it.each([
    ['DATABASE_URL', 'mysql://127.0.0.1/guzhi'],
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'guzhi.example'],
    ['AUTH_SECRET', 'short'],
    ['TRUSTED_PROXY_COUNT', '-1'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => readConfig({ ...VALID_ENV, [name]: value })).toThrow(name);
  });

  it('names the missing variable of a partly configured service', () => {
    expect(() => readConfig({ ...VALID_ENV, APPLE_CLIENT_ID: 'app.guzhi' })).toThrow(
      'APPLE_TEAM_ID is required with APPLE_CLIENT_ID',
    );
  });

  it('names the missing variable of a partly configured bucket', () => {
    expect(() => readConfig({ ...VALID_ENV, S3_BUCKET: 'media' })).toThrow(
      'S3_ENDPOINT is required with S3_BUCKET',
    );
  });

  it('removes a trailing slash from PUBLIC_URL', () => {
    const config = readConfig({ ...VALID_ENV, PUBLIC_URL: 'http://127.0.0.1:3000/' });

    expect(config.publicUrl).toBe('http://127.0.0.1:3000');
  });
});
