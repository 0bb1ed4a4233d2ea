import {
  noContent,
  pageOf,
  pageQuery,
  serial,
  shape,
  text,
} from '../../platform/schemas.js';
import { forOperators, refusedWord } from './schemas.js';
import {
  addRefusedWord,
  listRefusedWords,
  removeRefusedWord,
} from './wordList.js';

export const wordRoutes = (app, services) => {
  app.get(
    '/operator/refused-words',
    forOperators({
      summary: 'Words refused in public text, newest first',
      querystring: pageQuery,
      response: { 200: pageOf(refusedWord) },
    }),
    ({ query }) => listRefusedWords(services, query.cursor),
  );

  app.post(
    '/operator/refused-words',
    forOperators({
      summary: 'Refuse a word in nicknames, artist tags and group notes',
      body: shape({ word: text }),
      response: { 200: refusedWord },
    }),
    ({ user, body }) => addRefusedWord(services, user.id, body),
  );

  app.delete(
    '/operator/refused-words/:id',
    forOperators({
      summary: 'Allow a word again',
      params: shape({ id: serial }, ['id']),
      response: { 204: noContent },
    }),
    async ({ user, params }, reply) => {
      await removeRefusedWord(services, user.id, params.id);
      return reply.code(204).send();
    },
  );
};
