import { randomInt } from 'node:crypto';
import { LANGUAGES } from '@genchi/domain/languages';
import { AVATAR } from '@genchi/domain/limits';
import {
  area,
  arrayOf,
  boolean,
  choice,
  instant,
  integer,
  nullable,
  person,
  shape,
  text,
} from '../../platform/schemas.js';
import { cardSchema, presentCard } from '../cards/cardView.js';

const LAST_SIGN_UP_STEP = 4;

export const ACCOUNT_COLUMNS = `users.id, email, nickname, birth_date, avatar_id, avatar_preset,
  favourite_artists, home_area, language, reminder_mail, discovery_mail, artist_notices,
  card_brand, card_last4, status, role, signed_up_at`;

export const preferencesSchema = shape({
  reminderMail: boolean,
  discoveryMail: boolean,
  artistNotices: boolean,
});

export const accountSchema = shape({
  ...person.properties,
  email: text,
  birthDate: text,
  favouriteArtists: arrayOf(text),
  homeArea: area,
  language: choice(LANGUAGES),
  preferences: preferencesSchema,
  cardRegistered: boolean,
  card: nullable(cardSchema),
  status: choice(['active', 'warned', 'suspended']),
  role: choice(['member', 'operator']),
  signupStep: integer,
  createdAt: instant,
});

/** A signed-up account as its owner sees it. */
export const presentAccount = account => ({
  id: account.id,
  email: account.email,
  nickname: account.nickname,
  birthDate: account.birthDate,
  favouriteArtists: account.favouriteArtists,
  homeArea: account.homeArea,
  language: account.language,
  status: account.status,
  role: account.role,
  avatarPreset: account.avatarPreset,
  avatarUrl: account.avatarId && `/avatars/${account.avatarId}`,
  preferences: {
    reminderMail: account.reminderMail,
    discoveryMail: account.discoveryMail,
    artistNotices: account.artistNotices,
  },
  cardRegistered: account.cardLast4 !== null,
  card: presentCard(account),
  signupStep: LAST_SIGN_UP_STEP,
  createdAt: account.signedUpAt,
});

export const findOrCreateAccount = ({ db, clock }, { email, language }) =>
  db.one(
    `INSERT INTO users (email, language, avatar_preset, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET language = users.language
     RETURNING ${ACCOUNT_COLUMNS}`,
    [email, language, randomInt(AVATAR.presets), clock.now()],
  );
