import { sql } from 'kysely';

/** Returns the names of the tables in which any row contains one of `texts`. */
export async function listTablesContaining(environment, ...texts) {
  const { database } = environment.server.context;
  const tableNames = [];
  for (const row of (await sql`SHOW TABLES`.execute(database)).rows) {
    const [tableName] = Object.values(row);
    const content = JSON.stringify(await database.selectFrom(tableName).selectAll().execute());
    if (texts.some((text) => content.includes(text))) tableNames.push(tableName);
  }
  return tableNames.toSorted();
}
