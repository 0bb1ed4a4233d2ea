import { emailInput, signInInput } from '@genchi/domain/accounts';
import { parseInput } from '@genchi/domain/fields';
import { requestLanguage } from '../../platform/language.js';
import { noContent, nullable, shape, text } from '../../platform/schemas.js';
import { accountSchema } from '../profile/account.js';
import { sendCode } from './codes.js';
import { closeSession } from './sessions.js';
import { signIn } from './signIn.js';

const attempt = (input, request) => ({
  ...parseInput(input, request.body),
  ip: request.ip,
  language: requestLanguage(request),
});

export const routes = (app, services) => {
  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a one-time sign-in code',
        body: shape({ email: text }, ['email']),
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await sendCode(services, attempt(emailInput, request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a code for a session token',
        body: shape({ email: text, code: text }, ['email', 'code']),
        response: {
          200: shape({ token: text, user: nullable(accountSchema) }),
        },
      },
    },
    async request => signIn(services, attempt(signInInput, request)),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'session' },
      schema: { summary: 'End this session', response: { 204: noContent } },
    },
    async (request, reply) => {
      await closeSession(services, request.user);
      return reply.code(204).send();
    },
  );
};
