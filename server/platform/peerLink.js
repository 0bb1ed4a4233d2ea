import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
// The adapter sends a heartbeat every five seconds, so this also finds a connection that died silently.
const SILENCE_TIMEOUT_MS = 15_000;

/**
 * What the Socket.IO adapter takes for a pool: one pipelined connection, which keeps broadcasts in order
 * without one waiting on another. Given a real pool, the adapter leaks a client at each lost connection,
 * until it can neither listen nor shut down.
 * `onListening` is called each time the connection is made.
 */
export const createPeerLink = ({ settings, log }, onListening) => {
  let connecting = null;
  let isClosed = false;
  let noteListening;
  const firstListening = new Promise(resolve => {
    noteListening = resolve;
  });

  const open = async () => {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      application_name: 'genchi peer link',
      pipeline: true,
      keepAlive: true,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: SILENCE_TIMEOUT_MS,
    });
    client.on('error', err => log.warn({ err }, 'peer link lost'));
    await client.connect();
    client.once('drain', onListening).once('drain', noteListening);
    client.once('end', () => {
      connecting = null;
    });
    return Object.assign(client, { release: () => {} });
  };

  return {
    /** Until this resolves, a socket would miss what other processes send. */
    firstListening,
    connect: () => {
      // The adapter retries after any failure, so an unwanted attempt is left unanswered.
      if (isClosed || connecting) {
        return new Promise(() => {});
      }
      connecting = open().catch(error => {
        connecting = null;
        throw error;
      });
      return connecting;
    },
    query: async (text, values) => {
      if (!connecting) {
        throw new Error('The peer link is down.');
      }
      return (await connecting).query(text, values);
    },
    close: async () => {
      isClosed = true;
      await connecting?.then(
        client => client.removeAllListeners('end').end(),
        () => {},
      );
    },
  };
};
