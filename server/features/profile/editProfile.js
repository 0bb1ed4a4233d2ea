import { profileInput, signUpInput } from '@genchi/domain/accounts';
import { Refusal } from '@genchi/domain/errors';
import { parseInput } from '@genchi/domain/fields';
import { nameKey } from '@genchi/domain/fold';
import { refuseListedWords } from '../../platform/refusedWords.js';
import { ACCOUNT_COLUMNS, presentAccount } from './account.js';

const save = async (services, userId, { preferences, ...profile }) => {
  const { nickname, favouriteArtists } = profile;
  await refuseListedWords(services, { nickname, favouriteArtists });
  const account = await services.db.one(
    `UPDATE users SET
       nickname = coalesce($2, nickname),
       favourite_artists = coalesce($3, favourite_artists),
       favourite_keys = coalesce($4, favourite_keys),
       home_area = coalesce($5, home_area),
       avatar_preset = coalesce($6, avatar_preset),
       language = coalesce($7, language),
       reminder_mail = coalesce($8, reminder_mail),
       discovery_mail = coalesce($9, discovery_mail),
       artist_notices = coalesce($10, artist_notices),
       birth_date = coalesce(birth_date, $11),
       signed_up_at = coalesce(signed_up_at, $12)
     WHERE id = $1 AND status <> 'deleted'
     RETURNING ${ACCOUNT_COLUMNS}`,
    [
      userId,
      nickname,
      favouriteArtists,
      favouriteArtists?.map(nameKey),
      profile.homeArea,
      profile.avatarPreset,
      profile.language,
      preferences?.reminderMail,
      preferences?.discoveryMail,
      preferences?.artistNotices,
      profile.birthDate,
      profile.signedUpAt,
    ],
  );
  if (!account) {
    throw new Refusal('unauthorized');
  }
  return presentAccount(account);
};

/** May be repeated after a lost reply, but never with another birth date. */
export const finishSignUp = async (services, account, input) => {
  const now = services.clock.now();
  const profile = parseInput(signUpInput, input, { now });
  if (account.birthDate && account.birthDate !== profile.birthDate) {
    throw new Refusal('already_signed_up', { field: 'birthDate' });
  }
  return save(services, account.id, {
    ...profile,
    language: input.language,
    signedUpAt: now,
  });
};

export const editProfile = async (
  services,
  userId,
  { language, preferences, ...changes },
) =>
  save(services, userId, {
    ...parseInput(profileInput.pick(Object.keys(changes)), changes),
    language,
    preferences,
  });
