import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { rnw } from 'vite-plugin-rnw';

const here = path => fileURLToPath(new URL(path, import.meta.url));

// Babel is the slow step, so it sees only the files that hold animations.
const HOLDS_WORKLETS =
  /\b(useAnimated(Style|Props|Reaction)|useDerivedValue)\(/;
const babel = id => ({
  plugins:
    !id.startsWith('\0') && HOLDS_WORKLETS.test(readFileSync(id, 'utf8'))
      ? ['react-native-worklets/plugin']
      : [],
});

export default {
  root: here('.'),
  base: '/preview/',
  logLevel: 'error',
  plugins: [rnw({ babel })],
  build: {
    outDir: here('../../build/preview'),
    emptyOutDir: true,
    // Stack traces stay readable without the cost of source maps.
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: [here('index.html'), here('phone.html')] },
  },
};
