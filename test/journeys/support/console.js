import { LOCALES, storedAt } from './phone.js';

const SESSION_KEY = 'genchi-console-session';

const sessionOf = ({ token, id, email }) =>
  JSON.stringify({ version: 1, state: { token, operator: { id, email } } });

export const launchConsole = async (
  { server, openPage },
  { operator, language, colorScheme = 'light', path = '/' },
) => {
  const page = await openPage({
    viewport: { width: 1280, height: 800 },
    locale: LOCALES[language],
    colorScheme,
    storageState:
      operator && storedAt(server.url, SESSION_KEY, sessionOf(operator)),
  });
  await page.goto(`/console${path}`);
  return page;
};
