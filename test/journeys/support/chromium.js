import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const findChromium = () => {
  const folders = process.env.PATH.split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ||
    COMMANDS.flatMap(command =>
      folders.map(folder => join(folder, command)),
    ).find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return found;
};
