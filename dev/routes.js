import { Refusal } from '@genchi/domain/errors';
import { toPlainWidth } from '@genchi/domain/text';
import { boolean, instant, shape, text } from '../server/platform/schemas.js';

const open = schema => ({ config: { access: 'public' }, schema });
const taking = properties =>
  open({ body: shape(properties, Object.keys(properties)) });
const onePage = items => ({ items, nextCursor: null });

/** What the tool panel and the preview's card sheet call. */
export const devRoutes = async (
  app,
  { mailbox, provider, clock, moveClock },
) => {
  app.get(
    '/dev/mail',
    open({ querystring: shape({ to: text }) }),
    async request => onePage(mailbox.list(request.query.to)),
  );

  app.post(
    '/dev/card',
    taking({ setupToken: text, number: text }),
    async ({ body }) => {
      const number = toPlainWidth(body.number).replace(/[\s-]/g, '');
      if (!(await provider.enterCard(body.setupToken, number))) {
        throw new Refusal('card_declined');
      }
      return { ok: true };
    },
  );

  app.post(
    '/dev/challenge',
    taking({ actionToken: text, passes: boolean }),
    async ({ body }) => {
      await provider.answerChallenge(body.actionToken, body.passes);
      return { ok: true };
    },
  );

  app.get('/dev/ledger', open(), async () => onePage(await provider.ledger()));

  app.get('/dev/clock', open(), async () => ({ now: clock.now() }));

  app.post('/dev/clock', taking({ now: instant }), async ({ body }) => {
    await moveClock(body.now);
    return { now: clock.now() };
  });
};
