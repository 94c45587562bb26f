import { randomBytes } from 'node:crypto';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/guzhi_dev';
const CONNECTION_TIMEOUT_MS = 10_000;

export const getDatabaseUrl = () => process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export const buildDatabaseUrl = (databaseName) => {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
};

/** Runs a statement in the `postgres` database, which exists on every server. */
export const runMaintenanceQuery = async (statement, values) => {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
};

export const createDatabase = (name, templateName = 'template0') =>
  runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(templateName)}`,
  );

export const createTemporaryDatabase = async ({ templateName } = {}) => {
  const name = `guzhi_temporary_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return {
    name,
    url: buildDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
};
