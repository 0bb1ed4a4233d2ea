import { execFile, spawnSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../../support/freePort.js';

const NOBODY = 65534;

const run = promisify(execFile);

/** A PostgreSQL server that lasts as long as this process, so that restarting it disturbs nobody. */
export const startCluster = async () => {
  const programs = (await run('pg_config', ['--bindir'])).stdout.trim();
  const folder = mkdtempSync(join(tmpdir(), 'genchi-crashes-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 && { uid: NOBODY, gid: NOBODY };
  if (owner) {
    chownSync(folder, owner.uid, owner.gid);
  }

  const command = (program, ...args) => [
    join(programs, program),
    ['-D', join(folder, 'data'), ...args],
    { cwd: folder, ...owner },
  ];
  const address = `-h 127.0.0.1 -p ${port} -k ${folder}`;
  const start = command('pg_ctl', '-l', 'log', '-o', address, 'start');
  const stop = mode => command('pg_ctl', '-m', mode, 'stop');

  process.once('SIGINT', () => process.exit(1));
  process.once('SIGTERM', () => process.exit(1));
  process.once('exit', () => {
    spawnSync(...stop('immediate'));
    rmSync(folder, { recursive: true });
  });

  await run(...command('initdb', '-U', 'postgres', '-A', 'trust', '--no-sync'));
  await run(...start);
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/genchi`,
    /** 'fast' is an orderly shutdown; 'immediate' is a crash, followed by recovery. */
    restart: async mode => {
      await run(...stop(mode));
      await run(...start);
    },
  };
};
