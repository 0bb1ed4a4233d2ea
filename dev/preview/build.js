import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const folder = path => fileURLToPath(new URL(path, import.meta.url));

const firstBuild = watcher =>
  new Promise((resolve, reject) => {
    watcher.on('event', ({ code, error }) => {
      if (code === 'ERROR') {
        reject(error);
      } else if (code === 'END') {
        resolve();
      }
    });
  });

/** Builds the preview and the console. With `watch`, each is built again whenever its source changes. */
export const buildPages = ({ watch = false } = {}) =>
  Promise.all(
    [folder('.'), folder('../../console')].map(async root => {
      const result = await build({
        root,
        logLevel: 'error',
        build: { watch: watch ? {} : null },
      });
      if (watch) {
        await firstBuild(result);
      }
    }),
  );
