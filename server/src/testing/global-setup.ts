import { createTemporaryDatabase, runAdminStatement } from './databases';

/** Enables PostGIS once per run, in a template that each test database is copied from. */
export async function setup() {
  const template = await createTemporaryDatabase();
  await runAdminStatement('CREATE EXTENSION postgis', template.name);
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return async () => void (await template.drop());
}
