import { readdirSync } from 'node:fs';

const FOLDER = new URL('../../screens/', import.meta.url);

const loadFeature = async file => {
  const { scenes } = await import(new URL(file, FOLDER));
  return Object.entries(scenes).map(([name, stage]) => ({
    name: `${file.replace('.js', '')}/${name}`,
    stage,
  }));
};

/** Each file in test/screens exports `scenes`: by name, a function that brings a phone to one state and returns it. */
export const loadScenes = async () => {
  const files = readdirSync(FOLDER).filter(file => file.endsWith('.js'));
  return (await Promise.all(files.map(loadFeature))).flat();
};

const QUIET_FRAMES = 4;
const MAX_FRAMES = 120;

/** Waits for fonts, then for the page to stop changing. */
export const settled = page =>
  page.evaluate(
    async ([quietFrames, maxFrames]) => {
      await document.fonts.ready;
      let quiet = 0;
      const observer = new MutationObserver(() => {
        quiet = 0;
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      for (let frame = 0; frame < maxFrames && quiet < quietFrames; frame++) {
        await new Promise(requestAnimationFrame);
        quiet++;
      }
      observer.disconnect();
    },
    [QUIET_FRAMES, MAX_FRAMES],
  );

export const inEachTheme = async (page, look) => {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    await look(colorScheme);
  }
};
