import { admit, guardRoute } from './features/auth/access.js';
import { FEATURES } from './features/index.js';
import { createDatabase, createPool } from './platform/database.js';
import { createHttpServer } from './platform/http.js';
import { startJobs } from './platform/jobs.js';
import { refuseWhenOverloaded } from './platform/overload.js';
import { createSocketServer, serveSocketEvents } from './platform/sockets.js';

const fromEveryFeature = part =>
  Object.assign({}, ...FEATURES.map(feature => feature[part]));

/** Assembles the server around the outside world it is handed. The caller migrates, listens and closes. */
export const buildApp = async ({
  settings,
  mailer,
  payments,
  clock,
  logStream,
}) => {
  const app = await createHttpServer({ settings, clock, logStream });
  const { log } = app;
  const openPool = () =>
    createPool(settings.databaseUrl, {
      size: settings.databaseConnections,
      log,
    });
  const [pool, transactionPool] = [openPool(), openPool()];
  const sockets = createSocketServer(app.server, { settings, log });
  const services = {
    settings,
    mailer,
    payments,
    clock,
    log,
    db: createDatabase(pool, transactionPool),
    io: sockets.io,
    noticeKinds: fromEveryFeature('noticeKinds'),
  };
  app.decorate('services', services);
  app.decorateRequest('user', null);

  app.addHook('onRequest', refuseWhenOverloaded(services.db));
  app.addHook('onRequest', request => guardRoute(services, request));
  for (const { routes } of FEATURES) {
    app.register(async scope => routes?.(scope, services));
  }
  serveSocketEvents(services, {
    authenticate: token => admit(services, token, 'member'),
    events: fromEveryFeature('socketEvents'),
  });

  let stopJobs;
  if (settings.runsJobs) {
    app.addHook('onReady', async () => {
      stopJobs = await startJobs(services, FEATURES);
    });
  }
  app.addHook('preClose', async () => sockets.dropClients());
  app.addHook('onClose', async () => {
    await stopJobs?.();
    await sockets.close();
    await Promise.all([pool.end(), transactionPool.end()]);
  });
  return app;
};
