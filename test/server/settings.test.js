import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings, SETTING_NAMES } from '../../server/settings.js';
import { productionEnvironment } from '../support/productionEnvironment.js';

const example = parseEnv(readFileSync('.env.example', 'utf8'));

const faultsOf = environment => {
  try {
    readSettings(environment);
    return [];
  } catch (error) {
    return error.message.split('\n');
  }
};
const namesIn = faults => faults.map(fault => fault.split(' ')[0]);

test('the example file lists every setting', () => {
  expect(Object.keys(example).sort()).toEqual([...SETTING_NAMES].sort());
});

test('the unfilled example names every setting that is needed', () => {
  expect(namesIn(faultsOf(example)).sort()).toEqual(
    Object.keys(productionEnvironment()).sort(),
  );
});

test('by default the server listens on loopback, trusts no proxy, runs jobs and serves no metrics', () => {
  expect(readSettings(productionEnvironment())).toMatchObject({
    host: '127.0.0.1',
    trustedProxies: [],
    runsJobs: true,
    metrics: { port: undefined },
  });
});

test('proxies may be separated by commas or spaces', () => {
  const { trustedProxies } = readSettings(
    productionEnvironment({ TRUSTED_PROXIES: '127.0.0.0/8, ::1 127.0.0.2' }),
  );
  expect(trustedProxies).toEqual(['127.0.0.0/8', '::1', '127.0.0.2']);
});

test.each([
  ['HASH_SECRET', 'hunter2'],
  ['HASH_SECRET', 'x'.repeat(64)],
  ['RUN_JOBS', 'hunter2'],
  ['PUBLIC_URL', 'http://genchi.example'],
  ['SMTP_URL', 'smtp://user:hunter2@mail.example:587'],
  ['STRIPE_SECRET_KEY', 'pk_test_hunter2'],
  ['STRIPE_PUBLISHABLE_KEY', 'sk_test_hunter2'],
  ['STRIPE_PUBLISHABLE_KEY', 'pk_live_hunter2'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['PORT', 'eighty'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const faults = faultsOf(productionEnvironment({ [name]: value }));
  expect(namesIn(faults)).toEqual([name]);
  expect(faults[0]).not.toContain(value);
});
