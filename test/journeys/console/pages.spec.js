import AxeBuilder from '@axe-core/playwright';
import { walkConsole } from '../../screens/console/scenes.js';
import { expect, test } from '../support/fixtures.js';

test('every console page opens, and the full ones pass axe', async ({
  server,
  openConsole,
}) => {
  test.slow();
  await walkConsole({ server, openConsole }, async (name, page) => {
    await expect(
      page.getByText('Try again', { exact: true }),
      name,
    ).toBeHidden();
    if (!name.endsWith('-empty')) {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    }
  });
});

test('the page is always revalidated, and its files are kept for good', async ({
  server,
}) => {
  const page = await server.visitor.get('/console');
  expect(page.headers.get('cache-control')).toContain('max-age=0');
  const script = await server.visitor.get(
    page.body.match(/src="(.+?\.js)"/)[1],
  );
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect((await server.visitor.get('/console/assets/gone.js')).code).toBe(
    'not_found',
  );
});
