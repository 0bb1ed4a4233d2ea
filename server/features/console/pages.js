import fastifyStatic from '@fastify/static';
import { shape } from '../../platform/schemas.js';

const assetParams = shape({
  file: { type: 'string', pattern: '^[\\w-]+(\\.[\\w-]+)+$' },
});

/** Serves the console as built in `root`. Until it is built, its pages are not found and the API runs without it. */
export const pageRoutes = async (app, root) => {
  await app.register(fastifyStatic, {
    root,
    serve: false,
    suppressWarning: true,
  });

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
