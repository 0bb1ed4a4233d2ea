import { Refusal } from '@genchi/domain/errors';
import { LANGUAGES } from '@genchi/domain/languages';
import { AVATAR } from '@genchi/domain/limits';
import { HOUR } from '@genchi/domain/time';
import {
  arrayOf,
  boolean,
  choice,
  idParams,
  integer,
  shape,
  text,
} from '../../platform/schemas.js';
import { readUpload } from '../../platform/uploads.js';
import { accountSchema, preferencesSchema, presentAccount } from './account.js';
import { readAvatar, removeAvatar, replaceAvatar } from './avatars.js';
import { editProfile, finishSignUp } from './editProfile.js';

const profileFields = {
  nickname: text,
  favouriteArtists: { ...arrayOf(text), maxItems: 100 },
  homeArea: text,
  avatarPreset: integer,
  language: choice(LANGUAGES),
};

const response = { 200: accountSchema };

export const routes = (app, services) => {
  app.get(
    '/me',
    {
      config: { access: 'account' },
      schema: { summary: 'The signed-in member', response },
    },
    async request => presentAccount(request.user),
  );

  app.post(
    '/me',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Finish sign-up',
        body: shape({
          ...profileFields,
          birthDate: text,
          agreedToRules: boolean,
        }),
        response,
      },
    },
    async ({ user, body }) => {
      if (user.signedUpAt && user.status === 'suspended') {
        throw new Refusal('suspended');
      }
      return finishSignUp(services, user, body);
    },
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change the given profile fields and preferences',
        body: shape({ ...profileFields, preferences: preferencesSchema }),
        response,
      },
    },
    request => editProfile(services, request.user.id, request.body),
  );

  app.put(
    '/me/avatar',
    {
      config: { rateLimit: { max: 30, windowMs: HOUR } },
      schema: {
        summary: 'Set the avatar from a multipart `file`',
        consumes: ['multipart/form-data'],
        response,
      },
    },
    async request => {
      const { bytes } = await readUpload(request, {
        maxBytes: AVATAR.maxBytes,
        tooLarge: new Refusal('image_too_large'),
      });
      const avatarId = await replaceAvatar(services, request.user.id, bytes);
      return presentAccount({ ...request.user, avatarId });
    },
  );

  app.delete(
    '/me/avatar',
    { schema: { summary: 'Go back to a default avatar', response } },
    async request => {
      await removeAvatar(services, request.user.id);
      return presentAccount({ ...request.user, avatarId: null });
    },
  );

  app.get(
    '/avatars/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'An avatar as JPEG, by its unguessable id',
        params: idParams,
      },
    },
    async (request, reply) => {
      const image = await readAvatar(services, request.params.id);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=2592000, immutable')
        .send(image);
    },
  );
};
