import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@genchi/domain/languages';
import { walkConsole } from '../../screens/console/scenes.js';
import { test } from '../support/fixtures.js';
import { inEachTheme } from '../support/scenes.js';

const FOLDER = fileURLToPath(
  new URL('../../../build/screenshots/console', import.meta.url),
);

for (const language of LANGUAGES) {
  test.describe(() => {
    test.use({ language });

    test(`console/pages ${language}`, async ({ server, openConsole }) => {
      test.slow();
      await walkConsole({ server, openConsole }, (name, page) =>
        inEachTheme(page, theme =>
          page.screenshot({
            path: `${FOLDER}/${name}.${language}.${theme}.png`,
            fullPage: true,
          }),
        ),
      );
    });
  });
}
