import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../../support/freePort.js';

const NOBODY = 65534;

const run = promisify(execFile);

/** A PostgreSQL server of this run's own, in a temporary folder, so that restarting it disturbs nobody. */
export const startCluster = async () => {
  const programs = (await run('pg_config', ['--bindir'])).stdout.trim();
  const folder = await mkdtemp(join(tmpdir(), 'genchi-crashes-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 && { uid: NOBODY, gid: NOBODY };
  if (owner) {
    await chown(folder, owner.uid, owner.gid);
  }

  const call = (program, ...args) =>
    run(join(programs, program), ['-D', join(folder, 'data'), ...args], {
      cwd: folder,
      ...owner,
    });
  const address = `-h 127.0.0.1 -p ${port} -k ${folder}`;
  const start = () => call('pg_ctl', '-l', 'log', '-o', address, 'start');
  const stop = mode => call('pg_ctl', '-m', mode, 'stop');

  await call('initdb', '-U', 'postgres', '-A', 'trust', '--no-sync');
  await start();
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/genchi`,
    /** 'fast' is an orderly shutdown; 'immediate' is a crash, followed by recovery. */
    restart: async mode => {
      await stop(mode);
      await start();
    },
    remove: async () => {
      await stop('immediate');
      await rm(folder, { recursive: true });
    },
  };
};
