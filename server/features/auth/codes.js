import { randomInt } from 'node:crypto';
import { Refusal } from '@genchi/domain/errors';
import { SIGN_IN_CODE } from '@genchi/domain/limits';
import { DAY, MINUTE } from '@genchi/domain/time';
import { keyedHash } from '../../platform/keyedHash.js';
import { isUndeliverable } from '../../platform/mailer.js';
import { limitRate } from '../../platform/rateLimit.js';

const { digits, lifetimeMinutes, tries } = SIGN_IN_CODE;

const PER_ADDRESS = { max: 5, windowMs: 10 * MINUTE };
const PER_ADDRESS_DAILY = { max: 30, windowMs: DAY };
// A whole arena can share one of a carrier's addresses.
const PER_IP = { max: 2000, windowMs: 10 * MINUTE };

const CODE_MAIL = {
  ja: code => ({
    subject: '【Genchi】認証コードのお知らせ',
    text: `認証コード：${code}\n\n${lifetimeMinutes}分以内に入力してください。このコードは誰にも教えないでください。\n心当たりがない場合は、このメールを破棄してください。`,
  }),
  en: code => ({
    subject: 'Your Genchi sign-in code',
    text: `Your sign-in code: ${code}\n\nEnter it within ${lifetimeMinutes} minutes, and don't share it with anyone.\nIf you didn't ask for it, you can ignore this email.`,
  }),
};

const hashesOf = (services, email, code) => [
  keyedHash(services, 'email', email),
  keyedHash(services, 'sign-in code', `${email} ${code}`),
];

export const sendCode = async (services, { email, ip, language }) => {
  const { db, clock, mailer, log } = services;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const [emailHash, codeHash] = hashesOf(services, email, code);
  const address = emailHash.toString('base64url');
  await limitRate(services, `code ip ${ip}`, PER_IP);
  await limitRate(services, `code ${address}`, PER_ADDRESS);
  await limitRate(services, `code daily ${address}`, PER_ADDRESS_DAILY);
  await db.run(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, tries = 0`,
    [
      emailHash,
      codeHash,
      new Date(clock.now().getTime() + lifetimeMinutes * MINUTE),
    ],
  );
  try {
    // Sent at once, because a queued job would hold the code in the clear.
    await mailer.send({ to: email, ...CODE_MAIL[language](code) });
  } catch (err) {
    log.warn({ err }, 'sign-in code not sent');
    throw isUndeliverable(err)
      ? new Refusal('invalid_email', { field: 'email' })
      : new Refusal('unavailable');
  }
};

export const spendCode = async (services, { email, code, ip }) => {
  const { db, clock } = services;
  const hashes = hashesOf(services, email, code);
  await limitRate(services, `verify ip ${ip}`, PER_IP);
  const mayTry = await db.run(
    'UPDATE sign_in_codes SET tries = tries + 1 WHERE email_hash = $1 AND tries < $2 AND expires_at > $3',
    [hashes[0], tries, clock.now()],
  );
  const isSpent =
    mayTry &&
    (await db.run(
      'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2',
      hashes,
    ));
  if (!isSpent) {
    throw new Refusal('invalid_code', { field: 'code' });
  }
};

export const purgeCodes = ({ db, clock }) =>
  db.run('DELETE FROM sign_in_codes WHERE expires_at <= $1', [clock.now()]);
