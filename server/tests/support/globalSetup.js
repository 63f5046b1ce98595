import { migrateDatabase } from '../../src/db/migrate.js';
import { createDatabase } from './database.js';

async function createTemplateDatabase() {
  try {
    return await createDatabase();
  } catch (error) {
    console.error(
      `Cannot create a test database (${error.message || error.code}). Start PostgreSQL and set DATABASE_URL to a role with CREATEDB.`,
    );
    process.exit(1);
  }
}

/**
 * Migrates one template database, which each test file then copies.
 * @param {import('vitest/node').TestProject} project
 * @returns {Promise<() => Promise<unknown>>} The teardown.
 */
export default async function setUpTemplateDatabase(project) {
  const template = await createTemplateDatabase();
  try {
    await migrateDatabase(template.url);
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
