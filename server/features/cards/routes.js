import { DAY } from '@genchi/domain/time';
import { nullable, shape, text } from '../../platform/schemas.js';
import { cardSchema, presentCard } from './cardView.js';
import { confirmCardSetup, startCardSetup } from './saveCard.js';
import { webhookRoute } from './webhook.js';

// Thieves try stolen numbers on any form that saves a card. Nobody honest needs more tries.
export const SETUPS_PER_DAY = 15;

export const routes = (app, services) => {
  const { publishableKey } = services.payments;

  app.register(webhookRoute, { services });

  app.get(
    '/me/card',
    {
      config: { access: 'session' },
      schema: {
        summary: 'The saved card, as its brand and last four digits',
        response: {
          200: shape({ card: nullable(cardSchema), publishableKey: text }),
        },
      },
    },
    async ({ user }) => ({ card: presentCard(user), publishableKey }),
  );

  app.post(
    '/me/card/setup',
    {
      config: {
        access: 'session',
        rateLimit: { max: SETUPS_PER_DAY, windowMs: DAY },
      },
      schema: {
        summary: "Get a setup token for the provider's card sheet",
        response: { 200: shape({ setupToken: text, publishableKey: text }) },
      },
    },
    async ({ user }) => ({
      setupToken: await startCardSetup(services, user.id),
      publishableKey,
    }),
  );

  app.post(
    '/me/card/confirm',
    {
      config: {
        access: 'session',
        rateLimit: { max: 3 * SETUPS_PER_DAY, windowMs: DAY },
      },
      schema: {
        summary: 'Use the card saved in the card sheet, in place of any other',
        body: shape({ setupToken: { ...text, pattern: '^\\w{1,255}$' } }, [
          'setupToken',
        ]),
        response: { 200: shape({ card: cardSchema }) },
      },
    },
    async ({ user, body }) => ({
      card: await confirmCardSetup(services, user.id, body.setupToken),
    }),
  );
};
