import { DAY } from '@genchi/domain/time';
import { expect, test } from './support/fixtures.js';

test("the workbench's mailbox signs one phone in, and its clock moves the server's and the phone's", async ({
  server,
  openPage,
  t,
}) => {
  const email = 'mio@genchi.test';
  const page = await openPage({
    viewport: { width: 1440, height: 900 },
    locale: 'en-US',
  });
  await page.goto('/preview/');
  const [first, second] = ['A', 'B'].map(name =>
    page.getByTitle(`Phone ${name}`).contentFrame(),
  );

  await first.getByRole('button', { name: t('onboarding:start') }).click();
  await first.getByLabel(t('auth:email.label')).fill(email);
  await first.getByRole('button', { name: t('auth:email.send') }).click();
  const code = await page
    .getByRole('listitem')
    .filter({ hasText: email })
    .getByTitle('Copy')
    .textContent();
  await first.getByLabel(t('auth:code.label')).fill(code);
  await expect(first.getByText(t('signUp:basics.title'))).toBeVisible();

  await page.reload();
  await expect(first.getByText(t('signUp:basics.title'))).toBeVisible();
  await expect(
    second.getByRole('button', { name: t('onboarding:start') }),
  ).toBeVisible();

  const phoneReply = page.waitForResponse(
    reply =>
      reply.url().endsWith('/me') &&
      Date.parse(reply.headers().date) > Date.now() + DAY,
  );
  await page.getByRole('button', { name: '+1 week' }).click();
  await phoneReply;
  await expect
    .poll(() => Math.round((server.clock.now() - Date.now()) / DAY))
    .toBe(7);
});
