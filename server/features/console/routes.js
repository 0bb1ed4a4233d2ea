import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { id, shape, text } from '../../platform/schemas.js';

const BUILT_CONSOLE = fileURLToPath(
  new URL('../../../console/dist', import.meta.url),
);

const assetParams = shape({
  file: { type: 'string', pattern: '^[\\w-]+(\\.[\\w-]+)+$' },
});

export const routes = async app => {
  await app.register(fastifyStatic, {
    root: BUILT_CONSOLE,
    serve: false,
    suppressWarning: true,
  });

  app.get(
    '/operator/me',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'The signed-in operator',
        response: { 200: shape({ id, email: text }) },
      },
    },
    async request => request.user,
  );

  app.get(
    '/console',
    {
      config: { access: 'public' },
      schema: { summary: "Lead to the operator console's home" },
    },
    (request, reply) => reply.redirect('/console/'),
  );

  app.get(
    '/console/*',
    {
      config: { access: 'public' },
      schema: { summary: 'The operator console, at any of its addresses' },
    },
    (request, reply) => reply.sendFile('index.html'),
  );

  app.get(
    '/console/assets/:file',
    {
      config: { access: 'public' },
      schema: {
        summary: "The console's scripts and styles, named by their content",
        params: assetParams,
      },
    },
    (request, reply) =>
      reply.sendFile(`assets/${request.params.file}`, {
        maxAge: '1y',
        immutable: true,
      }),
  );
};
