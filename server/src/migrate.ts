import { parseDatabaseUrl } from './config.js';
import { applyMigrations } from './database/migrations.js';
import { exitOnStartupError } from './startupError.js';

try {
  const names = await applyMigrations(parseDatabaseUrl(process.env));
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
} catch (error) {
  exitOnStartupError(error);
}
