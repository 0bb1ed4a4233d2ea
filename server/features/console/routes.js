import { fileURLToPath } from 'node:url';
import { id, shape, text } from '../../platform/schemas.js';
import { pageRoutes } from './pages.js';

const BUILT_CONSOLE = fileURLToPath(
  new URL('../../../console/dist', import.meta.url),
);

export const routes = async app => {
  await pageRoutes(app, BUILT_CONSOLE);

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
};
