import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { DATABASE_CONNECTIONS } from './testServer.js';

const ENTRY = fileURLToPath(new URL('./serverProcessMain.js', import.meta.url));

/**
 * Another server, in a process of its own, on a test server's database and mailbox.
 * Its clock starts at that server's time, and does not follow later moves.
 */
export const startServerProcess = async (
  { databaseUrl, mailbox, clock },
  { port, settings, providerLatencyMs = 0 } = {},
) => {
  const options = {
    databaseUrl,
    port,
    providerLatencyMs,
    clockOffsetMs: clock.now() - Date.now(),
    settings: {
      smtpUrl: mailbox.smtpUrl,
      databaseConnections: DATABASE_CONNECTIONS,
      ...settings,
    },
  };
  const child = fork(ENTRY, [JSON.stringify(options)], { execArgv: [] });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') {
    throw new Error('The server process ended before it listened.');
  }
  const end = signal => async () => {
    child.kill(signal);
    await exited;
  };
  return { url, pid: child.pid, stop: end('SIGTERM'), kill: end('SIGKILL') };
};
