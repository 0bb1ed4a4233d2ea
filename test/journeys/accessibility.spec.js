import AxeBuilder from '@axe-core/playwright';
import { signUp } from '../support/people.js';
import { press, tab } from './account/steps.js';
import { expect, test } from './support/fixtures.js';
import { inEachTheme, loadScenes } from './support/scenes.js';

const TOUCH_TARGET = 44;
const TAPPABLE = [
  'button, a[href], input, select, textarea',
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map(
    role => `[role=${role}]`,
  ),
].join();

const findGraveViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
      ),
    );
};

const findSmallTargets = page =>
  page
    .locator(TAPPABLE)
    .filter({ visible: true })
    .evaluateAll(
      (targets, least) =>
        targets
          .filter(target => !target.closest('[aria-hidden=true], [inert]'))
          .filter(
            target => Math.min(target.offsetWidth, target.offsetHeight) < least,
          )
          .map(
            target =>
              `${target.ariaLabel ?? target.textContent}: ${target.offsetWidth}×${target.offsetHeight}`,
          ),
      TOUCH_TARGET,
    );

for (const { name, stage } of await loadScenes()) {
  test(`${name} is accessible`, async ({ server, openPhone, t, language }) => {
    const phone = await stage({ server, openPhone, t, language });
    await inEachTheme(phone, async theme =>
      expect
        .soft(await findGraveViolations(phone), `axe, ${theme} theme`)
        .toEqual([]),
    );
    expect(await findSmallTargets(phone), 'small touch targets').toEqual([]);
  });
}

test('the screen behind a sheet or a dialog can be neither read nor focused', async ({
  server,
  openPhone,
  t,
}) => {
  const phone = await openPhone({ member: await signUp(server) });
  await tab(phone, 'Profile').click();
  const behind = phone.locator('[role=tab]').first();
  const takesFocus = () =>
    behind.evaluate(element => {
      element.focus();
      return document.activeElement === element;
    });

  for (const [opener, closer] of [
    ['profile:language.title', 'common:close'],
    ['profile:signOut.action', 'common:cancel'],
  ]) {
    await phone.text(t(opener)).click();
    await expect(phone.getByRole('dialog')).toBeVisible();
    await expect(phone.getByRole('tab')).toHaveCount(0);
    expect(await takesFocus()).toBe(false);

    await press(phone, closer);
    await expect(phone.getByRole('tab')).toHaveCount(3);
    expect(await takesFocus()).toBe(true);
  }
});
