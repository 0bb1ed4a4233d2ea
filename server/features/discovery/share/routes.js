import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { requestLanguage } from '../../../platform/language.js';
import { idParams, text } from '../../../platform/schemas.js';
import { renderSharePage } from './sharePage.js';

const BANNER = fileURLToPath(new URL('banner.svg', import.meta.url));

const SUMMARIES = {
  events: "An event's public page, with preview tags",
  groups: "A group's public page, which tells only of its event",
};

const contentOf = type => ({ content: { [type]: { schema: text } } });

export const shareRoutes = (app, services) => {
  for (const [kind, summary] of Object.entries(SUMMARIES)) {
    app.get(
      `/share/${kind}/:id`,
      {
        config: { access: 'public' },
        schema: {
          summary,
          params: idParams,
          response: { 200: contentOf('text/html') },
        },
      },
      async (request, reply) => {
        const { isFound, html } = await renderSharePage(services, {
          kind,
          id: request.params.id,
          language: requestLanguage(request),
        });
        return reply
          .code(isFound ? 200 : 404)
          .type('text/html; charset=utf-8')
          .send(html);
      },
    );
  }

  let banner;
  app.get(
    '/share/banner.png',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The picture in link previews',
        response: { 200: contentOf('image/png') },
      },
    },
    (_request, reply) => {
      reply.type('image/png').headers({
        'cache-control': 'public, max-age=86400',
        'cross-origin-resource-policy': 'cross-origin',
      });
      banner ??= sharp(BANNER).png().toBuffer();
      return banner;
    },
  );
};
