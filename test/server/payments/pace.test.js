import { setTimeout as sleep } from 'node:timers/promises';
import {
  isProviderSlow,
  timeAnswer,
} from '../../../server/features/payments/pace.js';

const answerLate = count =>
  Promise.all(
    Array.from({ length: count }, () => timeAnswer(() => sleep(250))),
  );

test('the provider counts as slow from the fifth late answer in a row', async () => {
  expect(isProviderSlow()).toBe(false);
  await answerLate(4);
  expect(isProviderSlow()).toBe(false);
  await answerLate(1);
  expect(isProviderSlow()).toBe(true);
});
