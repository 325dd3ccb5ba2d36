import { runStatement } from '../../dev/temporaryDatabase.js';

/** Returns the rows of each non-empty table as text, with bytea columns in hex. */
export async function dumpTables(databaseUrl: string) {
  const tables = await runStatement(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const dump: Record<string, string[]> = {};
  for (const { tablename } of tables) {
    const rows = await runStatement(databaseUrl, `SELECT t::text FROM ${tablename} t ORDER BY 1`);
    if (rows.length > 0) dump[tablename] = rows.map((row) => row.t);
  }
  return dump;
}
