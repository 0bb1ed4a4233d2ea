import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { Refusal } from '@genchi/domain/errors';
import Fastify, { LogController } from 'fastify';
import helmet from 'helmet';
import { loggerOptions, logRequest } from './logging.js';
import { sendRefusal } from './refusals.js';

const MAX_BODY_BYTES = 64 * 1024;
const RECEIVE_TIMEOUT_MS = 60_000;

/** A Fastify server with the limits, headers, logging and refusals that every route shares. */
export const createHttpServer = async ({ settings, clock, logStream }) => {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendRefusal,
  });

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

  await app.register(multipart);

  const addSecurityHeaders = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  app.addHook('onRequest', (request, reply, done) => {
    // Apps set their countdowns by `date`, since a phone's own clock may be wrong.
    reply.headers({
      date: clock.now().toUTCString(),
      'cache-control': 'no-store',
      'x-request-id': request.id,
    });
    addSecurityHeaders(request.raw, reply.raw, done);
  });
  app.addHook('onResponse', logRequest);
  // A connection that is busy when stopping begins would otherwise be kept alive, and hold up the stop.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  return app;
};
