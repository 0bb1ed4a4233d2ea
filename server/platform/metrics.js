import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const PREFIX = 'genchi_';
const LATENCY_BUCKETS_S = [
  0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10,
];

/** A second server for Prometheus, so that metrics never share the public port. */
export const buildMetricsApp = (app, features) => {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const latency = new Histogram({
    name: `${PREFIX}request_seconds`,
    help: 'Time taken to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: LATENCY_BUCKETS_S,
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    latency
      .labels(
        request.method,
        request.routeOptions.url ?? 'unknown',
        reply.statusCode,
      )
      .observe(reply.elapsedTime / 1000);
    done();
  });

  for (const [name, { help, read }] of features.flatMap(feature =>
    Object.entries(feature.gauges ?? {}),
  )) {
    const gauge = new Gauge({
      name: PREFIX + name,
      help,
      registers,
      collect: async () => gauge.set(await read(app.services)),
    });
  }

  return Fastify().get('/metrics', (_request, reply) => {
    reply.type(register.contentType);
    return register.metrics();
  });
};
