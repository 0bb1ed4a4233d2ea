import { TEXT_LIMITS } from '@genchi/domain/limits';
import { inJapan } from '@genchi/domain/time';
import {
  joinOnScreen,
  linkTo,
  openMyGroups,
} from '../journeys/support/groups.js';
import { TEST_CARDS } from '../stand-ins/testCards.js';
import { eveningIn, listEvent } from '../support/events.js';
import { startGroup } from '../support/groups.js';
import { signUp } from '../support/people.js';

const WORDS = {
  ja: {
    names: ['みお', 'はるき', 'すず'],
    event: {
      title: 'Blue Comet ドームツアー「流星群」',
      venueName: '湾岸ドーム',
    },
    festival: { title: '潮風ロックフェス', venueName: '海浜公園 特設ステージ' },
    plan: {
      meetSpot: '22番ゲート前の時計の下',
      note: '初参戦です。物販のあと、開演までお茶しませんか？',
    },
  },
  en: {
    names: ['Mio', 'Haruki', 'Suzu'],
    event: {
      title: 'Blue Comet Dome Tour: Meteor Shower',
      venueName: 'Bayside Dome',
    },
    festival: { title: 'Sea Breeze Rock Festival', venueName: 'Seaside Park' },
    plan: {
      meetSpot: 'Gate 22, under the clock',
      note: 'First time seeing them. Coffee after the merch queue?',
    },
  },
};

const longest = (field, words) =>
  words.repeat(TEXT_LIMITS[field].max).slice(0, TEXT_LIMITS[field].max);

const atFullLength = ({ names, event, plan }) => ({
  names: names.map(name => longest('nickname', name)),
  event: {
    title: longest('eventTitle', event.title),
    venueName: longest('venueName', event.venueName),
  },
  plan: {
    meetSpot: longest('meetSpot', plan.meetSpot),
    note: longest('groupNote', plan.note),
  },
});

/** A group of two, and a third member who has not joined. */
const gather = async (server, words, { card, startsAt } = {}) => {
  const [event, starter, second, visitor] = await Promise.all([
    listEvent(server, { ...words.event, startsAt }),
    ...words.names.map((nickname, at) =>
      signUp(server, {
        nickname,
        avatarPreset: at,
        card: at === 2 ? card : undefined,
      }),
    ),
  ]);
  const group = await startGroup(starter, event, words.plan);
  await second.must.post(`/groups/${group.id}/join`);
  return { event, group, starter, visitor, link: linkTo(group) };
};

const showing = async (phone, key) => {
  await phone.text(phone.t(`groups:${key}`)).waitFor();
  return phone;
};

export const scenes = {
  detail: async ({ server, openPhone, language }) => {
    const { visitor, link } = await gather(server, WORDS[language]);
    return showing(await openPhone({ member: visitor, link }), 'join');
  },

  'detail-longest': async ({ server, openPhone, language }) => {
    const { group, visitor, link } = await gather(
      server,
      atFullLength(WORDS[language]),
    );
    await visitor.must.post(`/groups/${group.id}/join`);
    return showing(await openPhone({ member: visitor, link }), 'openChat');
  },

  leave: async ({ server, openPhone, language, t }) => {
    const { starter, link } = await gather(server, WORDS[language]);
    const phone = await openPhone({ member: starter, link });
    await phone.button(t('groups:leave.action')).click();
    return showing(phone, 'leave.title');
  },

  fee: async ({ server, openPhone, language, t }) => {
    const { event, visitor } = await gather(server, WORDS[language]);
    const phone = await openPhone({
      member: visitor,
      link: `genchi://events/${event.id}`,
    });
    await phone.button(t('events:startGroup')).click();
    await phone
      .getByLabel(t('groups:start.meetSpot'))
      .fill(WORDS[language].plan.meetSpot);
    await phone.button(t('groups:start.review')).click();
    return showing(phone, 'fee.agreeAndStart');
  },

  'fee-declined': async ({ server, openPhone, language }) => {
    const { visitor, link } = await gather(server, WORDS[language], {
      card: TEST_CARDS.declinesAtJoin,
      startsAt: inJapan(server.clock.now()).add(30, 'hours').startOf('hour'),
    });
    const phone = await openPhone({ member: visitor, link });
    await joinOnScreen(phone);
    await phone.getByRole('alert').waitFor();
    return phone;
  },

  celebration: async ({ server, openPhone, language }) => {
    const { visitor, link } = await gather(server, WORDS[language]);
    const phone = await openPhone({ member: visitor, link });
    await joinOnScreen(phone);
    return showing(phone, 'celebration.title');
  },

  start: async ({ server, openPhone, language, t }) => {
    const { event, visitor } = await gather(server, WORDS[language]);
    const phone = await openPhone({
      member: visitor,
      link: `genchi://events/${event.id}`,
    });
    await phone.button(t('events:startGroup')).click();
    return showing(phone, 'start.similar');
  },

  mine: async ({ server, openPhone, language }) => {
    const { group, visitor } = await gather(server, WORDS[language]);
    const festival = await listEvent(server, {
      ...WORDS[language].festival,
      artistNames: ['Tidal'],
      category: 'festival',
      startsAt: eveningIn(server, 6),
    });
    await visitor.must.post(`/groups/${group.id}/join`);
    await startGroup(visitor, festival, { part: 'whole', capacity: 4 });
    const phone = await openPhone({ member: visitor });
    await openMyGroups(phone);
    return showing(phone, 'status.confirmed');
  },

  'mine-empty': async ({ server, openPhone }) => {
    const phone = await openPhone({ member: await signUp(server) });
    await openMyGroups(phone);
    return showing(phone, 'mine.empty.upcoming.title');
  },
};
