import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';

const BUILT_PREVIEW = fileURLToPath(
  new URL('../../build/preview', import.meta.url),
);

/** Serves what `buildPages` made, at /preview/. */
export const servePreview = async app => {
  app.addHook('onRoute', route => {
    route.config = { ...route.config, access: 'public' };
  });
  // The server's policy is written for the console; a picked photo is a blob: address.
  app.addHook('onRequest', async (_request, reply) => {
    reply.raw.removeHeader('content-security-policy');
  });
  await app.register(serveFiles, {
    root: BUILT_PREVIEW,
    prefix: '/preview',
    redirect: true,
  });
};
