import { TEXT_LIMITS } from '@genchi/domain/limits';
import { eveningIn, listEvent } from '../support/events.js';
import { signUp } from '../support/people.js';
import { fansIn, gatherFans } from './support/fans.js';

const TOUR = 'Blue Comet アリーナツアー';
const LONGEST_TITLE = '真夏の大感謝祭'.padEnd(
  TEXT_LIMITS.eventTitle.max,
  '・結成十周年記念',
);

const SHOWS = [
  [TOUR, 'Blue Comet', 'concert', '湾岸アリーナ'],
  [
    '月灯りシスターズ 生誕祭',
    '月灯りシスターズ',
    'fan_activity',
    '原宿ルミカフェ',
  ],
  ['SEASIDE SONIC', 'Blue Hour Club', 'festival', '若洲海浜公園'],
];

const NOTES = {
  ja: '初参戦です。開演までお茶しませんか？',
  en: 'First time seeing them. Coffee before the show?',
};

/** A group of the fans from one position up to another. */
const gather = ({ server, language }, event, [from, to], plan) =>
  gatherFans(server, fansIn(language).slice(from, to), event, plan);

const openSearch = async ({ server, openPhone, language }, link) =>
  openPhone({
    link,
    member: await signUp(server, {
      language,
      favouriteArtists: ['Blue Comet', '月灯りシスターズ'],
    }),
  });

const listShows = server =>
  Promise.all(
    SHOWS.map(([title, artist, category, venueName], at) =>
      listEvent(server, {
        title,
        artistNames: [artist],
        category,
        venueName,
        startsAt: eveningIn(server, 3 + at),
      }),
    ),
  );

export const scenes = {
  home: async stage => {
    const [tour, cafe] = await listShows(stage.server);
    await gather(stage, tour, [0, 2]);
    await gather(stage, cafe, [2, 4], { capacity: 4 });
    const phone = await openSearch(stage);
    await phone
      .getByRole('heading', { name: stage.t('search:section.needOneMore') })
      .waitFor();
    return phone;
  },

  results: async stage => {
    const [tour] = await listShows(stage.server);
    await gather(stage, tour, [0, 1]);
    await listEvent(stage.server, {
      title: LONGEST_TITLE,
      category: 'entertainment',
      startsAt: eveningIn(stage.server, 9),
    });
    const phone = await openSearch(stage);
    await phone.getByRole('searchbox').fill('blue');
    await phone.button('Blue Hour Club').waitFor();
    await phone.getByRole('progressbar').waitFor({ state: 'hidden' });
    return phone;
  },

  filters: async stage => {
    const phone = await openSearch(stage);
    await phone.button(stage.t('search:filters')).click();
    await phone.button(stage.t('search:nextMonth')).click();
    const days = phone.getByRole('dialog').getByRole('checkbox');
    await days.nth(9).click();
    await days.nth(15).click();
    return phone;
  },

  empty: async stage => {
    const phone = await openSearch(stage);
    await phone.getByRole('searchbox').fill('Paper Moon');
    await phone.getByRole('searchbox').press('Enter');
    await phone.text(stage.t('search:noMatch')).waitFor();
    return phone;
  },

  request: async stage => {
    const phone = await scenes.empty(stage);
    await phone.button(stage.t('search:request.ask')).click();
    await phone.button(stage.t('search:request.send')).click({ trial: true });
    return phone;
  },

  event: async stage => {
    const [event] = await listShows(stage.server);
    await gather(stage, event, [0, 2], { note: NOTES[stage.language] });
    await gather(stage, event, [2, 5]);
    const phone = await openSearch(stage, `genchi://events/${event.id}`);
    await phone.button(stage.t('events:startGroup')).waitFor();
    return phone;
  },

  'event-watched': async stage => {
    const event = await listEvent(stage.server, {
      title: LONGEST_TITLE,
      category: 'festival',
      venueName: 'W'.repeat(TEXT_LIMITS.venueName.max),
      artistNames: [...'ABCDEFGH'].map(letter => `Band ${letter}`),
    });
    const phone = await openSearch(stage, `genchi://events/${event.id}`);
    await phone.button(stage.t('events:watch')).click();
    await phone.text(stage.t('events:watching')).waitFor();
    return phone;
  },
};
