import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@genchi/domain/languages';
import { test } from './support/fixtures.js';
import { phoneSize } from './support/phone.js';
import { inEachTheme, loadScenes } from './support/scenes.js';

const FOLDER = fileURLToPath(
  new URL('../../build/screenshots', import.meta.url),
);
const scenes = await loadScenes();

for (const language of LANGUAGES) {
  test.describe(() => {
    test.use({ language });

    for (const { name, stage } of scenes) {
      test(`${name} ${language}`, async ({ server, openPhone, t }) => {
        const phone = await stage({ server, openPhone, t, language });
        for (const width of [390, 320]) {
          await phone.setViewportSize(phoneSize(width));
          await inEachTheme(phone, theme =>
            phone.screenshot({
              path: `${FOLDER}/${name}.${language}.${theme}.${width}.png`,
            }),
          );
        }
      });
    }
  });
}
