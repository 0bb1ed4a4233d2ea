import { tokenKey } from '../../../dev/preview/phone/tokenStore.js';
import { translatorFor } from './strings.js';

const PHONE = 'A';
const HEIGHTS = { 320: 568, 390: 844 };

export const LOCALES = { ja: 'ja-JP', en: 'en-US' };

export const phoneSize = width => ({ width, height: HEIGHTS[width] });

export const storedAt = (origin, name, value) => ({
  cookies: [],
  origins: [{ origin, localStorage: [{ name, value }] }],
});

export const launchPhone = async (
  { server, openPage },
  {
    member,
    language,
    colorScheme = 'light',
    width = 390,
    timezone = 'Asia/Tokyo',
    link,
    beforeLaunch,
  },
) => {
  const page = await openPage({
    viewport: phoneSize(width),
    locale: LOCALES[language],
    timezoneId: timezone,
    colorScheme,
    storageState: member && storedAt(server.url, tokenKey(PHONE), member.token),
  });
  await beforeLaunch?.(page);
  const query = new URLSearchParams({ phone: PHONE, ...(link && { link }) });
  await page.goto(`/preview/phone.html?${query}`);

  return Object.assign(page, {
    t: translatorFor(language),
    button: name => page.getByRole('button', { name, exact: true }),
    /** Screens lower in the stack stay in the page, so this finds only what shows. */
    text: words =>
      page.getByText(words, { exact: true }).filter({ visible: true }),
    openLink: url =>
      page.evaluate(tapped => window.postMessage({ link: tapped }), url),
  });
};
