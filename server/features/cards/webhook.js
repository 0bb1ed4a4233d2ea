import { addJobs } from '../../platform/jobs.js';
import { noContent } from '../../platform/schemas.js';

const MAX_EVENT_BYTES = 512 * 1024;

/**
 * The provider's events come late, twice and in any order, so what they say is never stored:
 * each only has the server ask the provider about one intent.
 */
export const webhookRoute = async (app, { services }) => {
  // The signature covers the exact bytes.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, body, done) =>
    done(null, body),
  );

  app.post(
    '/payments/webhook',
    {
      bodyLimit: MAX_EVENT_BYTES,
      config: { access: 'public' },
      schema: {
        summary: "The card provider's signed events",
        response: { 204: noContent },
      },
    },
    async ({ body = '', headers }, reply) => {
      const news = await services.payments.readWebhook(body, headers);
      if (news) {
        await addJobs(services, 'sync_intent', [{ intentId: news.intentId }], {
          keyOf: ({ intentId }) => `sync_intent:${intentId}`,
        });
      }
      return reply.code(204).send();
    },
  );
};
