import { randomBytes } from 'node:crypto';
import { DATABASE_URL } from '../../dev/databases.js';

/** Every setting that `npm start` needs. The card processor's keys are well-formed and open nothing. */
export const productionEnvironment = overrides => ({
  DATABASE_URL,
  PUBLIC_URL: 'https://genchi.test',
  HASH_SECRET: randomBytes(32).toString('base64'),
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Genchi <no-reply@genchi.test>',
  STRIPE_SECRET_KEY: 'sk_test_unused',
  STRIPE_PUBLISHABLE_KEY: 'pk_test_unused',
  STRIPE_WEBHOOK_SECRET: 'whsec_unused',
  COMPANY_NAME: 'Genchi K.K.',
  COMPANY_REPRESENTATIVE: 'Hanako Genchi',
  COMPANY_ADDRESS: 'Chiyoda, Tokyo',
  COMPANY_PHONE: '03-0000-0000',
  COMPANY_EMAIL: 'support@genchi.test',
  ...overrides,
});
