import { sql } from 'kysely';
import { connectDatabase } from './database/connect.js';
import { openFiles } from './files/openFiles.js';
import { StartError } from './settings.js';

/** The database and the file store, as they are: nothing is migrated. */
export async function openStorage(settings, log = console) {
  const database = connectDatabase(settings, log);
  try {
    await sql`select 1`.execute(database.db).catch((error) => {
      const where = database.embedded ? `in ${settings.dataDir}` : 'at DATABASE_URL';
      throw new StartError(`Cannot open the database ${where}: ${error.message || error.code}`);
    });
    return { database, files: await openFiles(settings, database.db), close: database.close };
  } catch (error) {
    await database.close();
    throw error;
  }
}
