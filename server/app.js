import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { Refusal } from '@genchi/domain/errors';
import Fastify, { LogController } from 'fastify';
import { admit, guardRoute } from './features/auth/access.js';
import { FEATURES } from './features/index.js';
import { createDatabase, createPool } from './platform/database.js';
import { startJobs } from './platform/jobs.js';
import { loggerOptions, logRequest } from './platform/logging.js';
import { sendRefusal } from './platform/refusals.js';
import { createSocketServer, serveSocketEvents } from './platform/sockets.js';

const MAX_BODY_BYTES = 64 * 1024;
const RECEIVE_TIMEOUT_MS = 60_000;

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
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendRefusal,
  });
  const { log } = app;
  const pool = createPool(settings.databaseUrl, {
    size: settings.databaseConnections,
    log,
  });
  const sockets = createSocketServer(app.server, { settings, log });
  const services = {
    settings,
    mailer,
    payments,
    clock,
    log,
    db: createDatabase(pool),
    io: sockets.io,
    noticeKinds: fromEveryFeature('noticeKinds'),
  };
  app.decorate('services', services);
  app.decorateRequest('user', null);

  // Many clients label a POST as JSON even when it has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler((request, reply) =>
    sendRefusal(new Refusal('not_found'), request, reply),
  );

  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(multipart);
  app.addHook('onRequest', (request, reply, done) => {
    // Apps set their countdowns by `date`, since a phone's own clock may be wrong.
    reply.headers({
      date: clock.now().toUTCString(),
      'cache-control': 'no-store',
      'x-request-id': request.id,
    });
    done();
  });
  app.addHook('onRequest', request => guardRoute(services, request));
  app.addHook('onResponse', logRequest);

  for (const { routes } of FEATURES) {
    app.register(async scope => routes?.(scope, services));
  }
  serveSocketEvents(services, {
    authenticate: token => admit(services, token, 'member'),
    events: fromEveryFeature('socketEvents'),
  });

  let stopJobs;
  app.addHook('onReady', async () => {
    stopJobs = await startJobs(services, FEATURES);
  });
  app.addHook('preClose', async () => sockets.dropClients());
  app.addHook('onClose', async () => {
    await stopJobs?.();
    await sockets.close();
    await pool.end();
  });
  return app;
};
