import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const ENTRY = fileURLToPath(new URL('./serverMain.js', import.meta.url));
const SERVERS = 2;
// Long enough for the other server to look for the call's effect, and find none.
const LONGEST_LATE_EFFECT_MS = 600;
// About as long as a server takes to record an answer.
const LONGEST_RECORDING_MS = 8;

const ignore = () => {};

/** Server processes on one database and one card processor, which can be killed around a given call. */
export const startFleet = async ({ databaseUrl, smtpUrl, provider }) => {
  const options = JSON.stringify({
    databaseUrl,
    settings: { smtpUrl, databaseConnections: 5, logLevel: 'silent' },
  });
  const urls = new Map();
  const callsUnderWay = [];
  const unaskedExits = [];
  let ambush = null;

  const calls = {
    ...provider.payments,
    listIntents: async filter => {
      const intents = [];
      for await (const intent of provider.payments.listIntents(filter)) {
        intents.push(intent);
      }
      return intents;
    },
  };

  const answer = async (child, { id, name, args }) => {
    const outcome = await calls[name](...args).then(
      result => ({ result }),
      error => ({ error }),
    );
    child.send({ id, ...outcome }, ignore);
  };

  const kill = async child => {
    urls.delete(child);
    child.kill('SIGKILL');
    await once(child, 'exit');
  };

  const MOMENTS = {
    before: kill,
    during: async (child, call) => {
      await kill(child);
      await sleep(randomInt(LONGEST_LATE_EFFECT_MS));
      await answer(child, call);
    },
    after: async (child, call) => {
      await answer(child, call);
      await sleep(randomInt(LONGEST_RECORDING_MS));
      await kill(child);
    },
  };

  const receive = async (child, call) => {
    if (ambush?.name !== call.name || !urls.has(child)) {
      return answer(child, call);
    }
    const { moment, sprung } = ambush;
    ambush = null;
    return sprung(await MOMENTS[moment](child, call));
  };

  const startServer = () =>
    new Promise((resolve, reject) => {
      const child = fork(ENTRY, [options], {
        execArgv: [],
        serialization: 'advanced',
      });
      child.on('message', message => {
        if (message.url) {
          resolve(urls.set(child, message.url));
        } else {
          callsUnderWay.push(receive(child, message));
        }
      });
      child.once('exit', code => {
        reject(new Error('A server ended before it listened.'));
        if (urls.delete(child)) {
          unaskedExits.push(`a server ended by itself, with code ${code}`);
        }
      });
    });

  const replenish = () =>
    Promise.all(Array.from({ length: SERVERS - urls.size }, startServer));

  await replenish();
  return {
    unaskedExits,
    replenish,
    anyUrl: () => [...urls.values()][randomInt(urls.size)],
    /** Resolves once a server has been killed at that moment of its next such call. */
    killAt: (name, moment) =>
      new Promise(sprung => {
        ambush = { name, moment, sprung };
      }),
    killAll: async () => {
      await Promise.all([...urls.keys()].map(kill));
      await Promise.all(callsUnderWay);
    },
  };
};
