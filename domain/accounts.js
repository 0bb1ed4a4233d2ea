import { boolean, number, object, string } from 'yup';
import { choiceField, problem, tagsField, textField } from './fields.js';
import {
  AVATAR,
  MAX_FAVOURITE_ARTISTS,
  MINIMUM_AGE,
  SIGN_IN_CODE,
  TEXT_LIMITS,
} from './limits.js';
import { AREAS } from './prefectures.js';
import { toPlainWidth } from './text.js';
import { japanDay } from './time.js';
import { parseTypedDay } from './typedDates.js';

const MAX_EMAIL_LENGTH = 254;

/** Whole years on today's date in Japan. Someone born on 29 February ages on 1 March. */
export const ageAt = (birthDate, now) => {
  const today = japanDay(now);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
};

const email = string()
  .transform(value => value && toPlainWidth(value).toLowerCase())
  .required(problem('invalid_email'))
  .max(MAX_EMAIL_LENGTH, problem('invalid_email'))
  .email(problem('invalid_email'))
  .matches(/@.+\./, { message: problem('invalid_email') });

const code = string()
  .transform(value => value && toPlainWidth(value).replace(/[\s-]/g, ''))
  .required(problem('invalid_code'))
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), {
    message: problem('invalid_code'),
  });

const birthDateProblem = (day, now) => {
  if (!day) {
    return 'required';
  }
  if (!parseTypedDay(day) || day > japanDay(now)) {
    return 'invalid_date';
  }
  return ageAt(day, now) < MINIMUM_AGE ? 'underage' : null;
};

const birthDate = string()
  .transform(value => value && (parseTypedDay(value) ?? value))
  .test('adult', (day, { createError, options }) => {
    const fault = birthDateProblem(day, options.context.now);
    return !fault || createError({ message: problem(fault) });
  });

export const emailInput = object({ email });

export const signInInput = object({ email, code });

export const profileInput = object({
  nickname: textField(TEXT_LIMITS.nickname),
  favouriteArtists: tagsField(TEXT_LIMITS.artistName, MAX_FAVOURITE_ARTISTS),
  homeArea: choiceField(AREAS),
  avatarPreset: number().integer().min(0).lessThan(AVATAR.presets),
});

/** Takes `{ now }` as its validation context. */
export const signUpInput = object({
  birthDate,
  agreedToRules: boolean()
    .required(problem('rules_not_agreed'))
    .isTrue(problem('rules_not_agreed')),
}).concat(profileInput);
