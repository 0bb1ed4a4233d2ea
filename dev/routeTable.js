import Fastify from 'fastify';
import { FEATURES } from '../server/features/index.js';
import { devSettings } from './settings.js';

/** Every route that the features register, as `{ method, url, access, rateLimit, schema }`. */
export const listRoutes = async () => {
  const routes = [];
  const app = Fastify({ exposeHeadRoutes: false });
  app.addHook('onRoute', ({ method, url, config, schema = {} }) => {
    const { access = 'member', rateLimit } = config ?? {};
    for (const each of [method].flat().filter(name => name !== 'HEAD')) {
      routes.push({
        method: each,
        url,
        access,
        rateLimit,
        schema,
      });
    }
  });
  for (const feature of FEATURES) {
    await app.register(async scope =>
      feature.routes?.(scope, { settings: devSettings(), payments: {} }),
    );
  }
  return routes;
};

export const SOCKET_EVENTS = Object.assign(
  {},
  ...FEATURES.map(feature => feature.socketEvents),
);
