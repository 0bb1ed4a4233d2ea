import { DAY, HOUR } from '@genchi/domain/time';

export const listedEvent = (title, overrides) => ({
  id: title.replace(/\W/g, ''),
  title,
  artistNames: [],
  category: 'concert',
  venueName: 'Harbour Arena',
  area: 'tokyo',
  startsAt: new Date(Date.now() + 5 * DAY).toISOString(),
  endsAt: new Date(Date.now() + 5 * DAY + 3 * HOUR).toISOString(),
  cancelledAt: null,
  openGroupCount: 0,
  ...overrides,
});
