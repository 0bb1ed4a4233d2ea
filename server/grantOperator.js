import { parseArgs } from 'node:util';
import { emailInput } from '@genchi/domain/accounts';
import { parseInput } from '@genchi/domain/fields';
import {
  grantOperatorRole,
  revokeOperatorRole,
} from './features/auth/operatorRole.js';
import { systemClock } from './platform/clock.js';
import { runCommand } from './platform/command.js';
import { createDatabase, createPool } from './platform/database.js';
import { migrate } from './platform/migrate.js';
import { readVariables } from './settings.js';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean' } },
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run grant-operator -- <email> [--revoke]');
  }
  const { email } = parseInput(emailInput, { email: positionals[0] });
  const { DATABASE_URL } = readVariables(process.env, ['DATABASE_URL']);
  await migrate(DATABASE_URL);
  const pool = createPool(DATABASE_URL, { size: 1, log: console });
  const services = { db: createDatabase(pool), clock: systemClock };

  if (!values.revoke) {
    await grantOperatorRole(services, email);
    console.log(`${email} is an operator, and can sign in at /console/.`);
  } else if (await revokeOperatorRole(services, email)) {
    console.log(`${email} is no longer an operator.`);
  } else {
    throw new Error(`${email} is not an operator.`);
  }
  await pool.end();
});
