import { boolean, shape } from '../../platform/schemas.js';
import { gauges } from './gauges.js';

const check = summary => ({
  // A busy process is no dead one, and restarting it would only load the others.
  config: { access: 'public', servedWhenOverloaded: true },
  schema: { summary, response: { 200: shape({ ok: boolean }) } },
});

export const health = {
  gauges,
  routes: (app, { db }) => {
    app.get('/health', check('Ready: the database answers'), () =>
      db.one('SELECT true AS ok'),
    );
    app.get('/health/live', check('The process is running'), async () => ({
      ok: true,
    }));
  },
};
