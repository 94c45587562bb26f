import { createTemporaryDatabase } from '@guzhi/dev/database.js';

import { migrateDatabase } from '../src/db/migrateDatabase.js';

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url).catch(async (error) => {
    await template.drop();
    throw error;
  });
  project.provide('templateName', template.name);
  return template.drop;
}
