import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';

// Makes both release bundles, or those named, as the native builds would, and checks them. It needs neither platform's SDK.

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT = join(ROOT, 'build/bundles');
const TOOLING = ['dev', 'test', 'bench'];
const MAX_BUNDLE_BYTES = 5_000_000;

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const run = (program, args) =>
  execFileSync(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    // These bundles are only checked, so any address will do.
    env: { GENCHI_API_URL: 'https://genchi.invalid', ...process.env },
  });

const bundle = (platform, file) =>
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--max-workers=2',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  ]);

const compile = file =>
  run(join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${file}.hbc`,
    file,
  ]);

const sourcesOf = file =>
  JSON.parse(readFileSync(`${file}.map`, 'utf8')).sources.map(source =>
    relative(ROOT, resolve(ROOT, source)),
  );

const megabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

const findProblems = (sources, bytes) =>
  [
    !sources.includes('index.js') && 'its source map does not name index.js',
    bytes > MAX_BUNDLE_BYTES && `it is over ${megabytes(MAX_BUNDLE_BYTES)}`,
    ...sources
      .filter(source => TOOLING.includes(source.split(sep)[0]))
      .map(source => `it contains ${source}`),
  ].filter(Boolean);

const named = process.argv.slice(2);

mkdirSync(OUTPUT, { recursive: true });
for (const platform of named.length > 0 ? named : ['android', 'ios']) {
  const file = join(OUTPUT, `${platform}.jsbundle`);
  bundle(platform, file);
  compile(file);
  const sources = sourcesOf(file);
  const { size } = statSync(file);
  console.log(
    `${platform}: ${megabytes(size)} of JavaScript from ${sources.length} files, ${megabytes(statSync(`${file}.hbc`).size)} of Hermes bytecode`,
  );
  for (const problem of findProblems(sources, size)) {
    console.error(`The ${platform} bundle is refused: ${problem}.`);
    process.exitCode = 1;
  }
}
