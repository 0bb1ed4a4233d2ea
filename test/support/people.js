import { randomUUID } from 'node:crypto';
import { grantOperatorRole } from '../../server/features/auth/operatorRole.js';
import { TEST_CARDS } from '../stand-ins/testCards.js';
import { createClient } from './client.js';

export const newEmail = () => `fan-${randomUUID().slice(0, 13)}@genchi.test`;

/** Signs in the way everyone does: with a mailed code. */
export const signIn = async (server, email = newEmail()) => {
  const visitor = createClient(server.url);
  await visitor.must.post('/auth/code', { email });
  const { token, user } = await visitor.must.post('/auth/verify', {
    email,
    code: server.mailbox.lastCode(email),
  });
  return { ...createClient(server.url, token), email, id: user?.id, user };
};

export const addCard = async (server, person, number = TEST_CARDS.works) => {
  const { setupToken } = await person.must.post('/me/card/setup');
  await server.provider.enterCard(setupToken, number);
  return person.must.post('/me/card/confirm', { setupToken });
};

/** A signed-up member with a working card, unless `card` is another test number or null. */
export const signUp = async (
  server,
  { email, card = TEST_CARDS.works, ...profile } = {},
) => {
  const person = await signIn(server, email);
  if (card) {
    await addCard(server, person, card);
  }
  const user = await person.must.post('/me', {
    nickname: person.email.slice(0, 8),
    birthDate: '1995-04-12',
    agreedToRules: true,
    favouriteArtists: [],
    homeArea: 'tokyo',
    language: 'en',
    ...profile,
  });
  return { ...person, id: user.id, user };
};

export const signUpOperator = async (server, profile) => {
  const operator = await signUp(server, { card: null, ...profile });
  await grantOperatorRole(server.services, operator.email);
  return operator;
};
