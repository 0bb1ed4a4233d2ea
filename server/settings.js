import { isIP } from 'node:net';
import { array, boolean, number, object, string, ValidationError } from 'yup';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 10;

const needed = () => string().required('is not set');

const rule = (schema, message, holds) =>
  schema.test('rule', message, value => value === undefined || holds(value));

const address = (message, holds) =>
  rule(
    needed(),
    message,
    value => URL.canParse(value) && holds(new URL(value)),
  );

const prefixed = (message, pattern) =>
  rule(needed(), message, value => pattern.test(value));

const wholeNumber = max => {
  const message = `must be a whole number from 1 to ${max}`;
  return rule(
    number().typeError(message),
    message,
    value => Number.isInteger(value) && value >= 1 && value <= max,
  );
};

const isLoopback = url => LOOPBACK_HOSTS.includes(url.hostname);

const isAddressOrRange = entry => {
  const [ip, bits] = entry.split('/');
  return isIP(ip) > 0 && (bits === undefined || Number(bits) > 0);
};

const ENVIRONMENT = object({
  DATABASE_URL: address('must be a postgres:// address', url =>
    /^postgres(ql)?:$/.test(url.protocol),
  ),
  PUBLIC_URL: address(
    'must be an https:// address with no path',
    url =>
      url.pathname === '/' &&
      (url.protocol === 'https:' ||
        (url.protocol === 'http:' && isLoopback(url))),
  ),
  HASH_SECRET: rule(
    needed(),
    `must be ${MIN_SECRET_LENGTH} or more random characters, as from: openssl rand -hex 32`,
    secret =>
      secret.length >= MIN_SECRET_LENGTH &&
      new Set(secret).size >= MIN_SECRET_VARIETY,
  ),
  SMTP_URL: address(
    'must be smtps://, or smtp:// with ?requireTLS=true',
    url =>
      url.protocol === 'smtps:' ||
      (url.protocol === 'smtp:' &&
        (isLoopback(url) || url.searchParams.get('requireTLS') === 'true')),
  ),
  MAIL_FROM: prefixed('must hold an email address', /.@./),
  STRIPE_SECRET_KEY: prefixed(
    'must start with sk_ or rk_',
    /^[sr]k_(live|test)_./,
  ),
  STRIPE_PUBLISHABLE_KEY: prefixed(
    'must start with pk_',
    /^pk_(live|test)_./,
  ).test(
    'mode',
    'must be of the same mode, live or test, as STRIPE_SECRET_KEY',
    (key, { parent }) =>
      !key ||
      !parent.STRIPE_SECRET_KEY ||
      key.split('_')[1] === parent.STRIPE_SECRET_KEY.split('_')[1],
  ),
  STRIPE_WEBHOOK_SECRET: prefixed('must start with whsec_', /^whsec_./),
  COMPANY_NAME: needed(),
  COMPANY_REPRESENTATIVE: needed(),
  COMPANY_ADDRESS: needed(),
  COMPANY_PHONE: needed(),
  COMPANY_EMAIL: needed().email('must be an email address'),
  HOST: string().default('127.0.0.1'),
  PORT: wholeNumber(65535).default(3000),
  TRUSTED_PROXIES: rule(
    array()
      .transform((_, list) => list.trim().split(/[\s,]+/))
      .default([]),
    'must list IP addresses or ranges, and not the whole internet',
    entries => entries.every(isAddressOrRange),
  ),
  DATABASE_CONNECTIONS: wholeNumber(200).default(10),
  RUN_JOBS: boolean().typeError('must be true or false').default(true),
  METRICS_HOST: string().default('127.0.0.1'),
  METRICS_PORT: wholeNumber(65535),
  LOG_LEVEL: string()
    .oneOf(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

export const SETTING_NAMES = Object.keys(ENVIRONMENT.fields);

/** Checks the named variables, and names every fault at once without repeating any value. */
export const readVariables = (environment, names) => {
  const given = Object.fromEntries(
    names.map(name => [name, environment[name]?.trim() || undefined]),
  );
  try {
    return ENVIRONMENT.pick(names).validateSync(given, { abortEarly: false });
  } catch (error) {
    throw ValidationError.isError(error)
      ? new Error(
          error.inner
            .map(({ path, message }) => `${path} ${message}`)
            .join('\n'),
        )
      : error;
  }
};

export const readSettings = environment => {
  const variables = readVariables(environment, SETTING_NAMES);
  return {
    databaseUrl: variables.DATABASE_URL,
    databaseConnections: variables.DATABASE_CONNECTIONS,
    runsJobs: variables.RUN_JOBS,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    hashSecret: variables.HASH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    stripe: {
      secretKey: variables.STRIPE_SECRET_KEY,
      publishableKey: variables.STRIPE_PUBLISHABLE_KEY,
      webhookSecret: variables.STRIPE_WEBHOOK_SECRET,
    },
    company: {
      name: variables.COMPANY_NAME,
      representative: variables.COMPANY_REPRESENTATIVE,
      address: variables.COMPANY_ADDRESS,
      phone: variables.COMPANY_PHONE,
      email: variables.COMPANY_EMAIL,
    },
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    metrics: { host: variables.METRICS_HOST, port: variables.METRICS_PORT },
    logLevel: variables.LOG_LEVEL,
  };
};
