import { TEXT_LIMITS } from '@genchi/domain/limits';
import { inJapan } from '@genchi/domain/time';
import {
  joinOnScreen,
  linkTo,
  openMyGroups,
} from '../journeys/support/groups.js';
import { sentencePerLine } from '../journeys/support/strings.js';
import { TEST_CARDS } from '../stand-ins/testCards.js';
import { eveningIn, listEvent } from '../support/events.js';
import { intentsOf, startGroup } from '../support/groups.js';
import { signUp } from '../support/people.js';
import { fansIn, gatherFans } from './support/fans.js';

const WORDS = {
  ja: {
    fans: fansIn('ja'),
    event: {
      title: 'Blue Comet アリーナツアー',
      venueName: '湾岸アリーナ',
    },
    festival: { title: '潮風ロックフェス', venueName: '海浜公園 特設ステージ' },
    plan: {
      meetSpot: '22番ゲート前の時計の下',
      note: '初参戦です。物販のあと、開演までお茶しませんか？',
    },
  },
  en: {
    fans: fansIn('en'),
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

const atFullLength = ({ fans, event, plan }) => ({
  fans: fans.map(fan => ({
    ...fan,
    nickname: longest('nickname', fan.nickname),
  })),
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
  const [event, visitor] = await Promise.all([
    listEvent(server, { ...words.event, startsAt }),
    signUp(server, { ...words.fans[2], card }),
  ]);
  const {
    group,
    members: [starter],
  } = await gatherFans(server, words.fans.slice(0, 2), event, words.plan);
  return { event, group, starter, visitor, link: linkTo(group) };
};

const showing = async (phone, key) => {
  await phone.text(sentencePerLine(phone.t(`groups:${key}`))).waitFor();
  return phone;
};

const openStartForm = async ({ server, openPhone, language, t }) => {
  const { event, visitor } = await gather(server, WORDS[language]);
  const phone = await openPhone({
    member: visitor,
    link: `genchi://events/${event.id}`,
  });
  await phone.button(t('events:startGroup')).click();
  return showing(phone, 'start.similar');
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

  fee: async stage => {
    const { language, t } = stage;
    const phone = await openStartForm(stage);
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

  start: openStartForm,

  unpaid: async ({ server, openPhone, language }) => {
    const { group, starter, visitor, link } = await gather(
      server,
      WORDS[language],
    );
    const [hold] = await intentsOf(server, starter);
    await server.provider.failCapture(hold.id);
    await visitor.must.post(`/groups/${group.id}/join`);
    await server.drainJobs();
    return showing(await openPhone({ member: starter, link }), 'unpaid.action');
  },

  cancelled: async ({ server, openPhone, language }) => {
    const { group, starter, link } = await gather(server, WORDS[language]);
    await server.moveClock(group.deadlineAt);
    return showing(
      await openPhone({ member: starter, link }),
      'cancelled.too_few_members',
    );
  },

  completed: async ({ server, openPhone, language }) => {
    const { group, visitor, link } = await gather(server, WORDS[language]);
    await visitor.must.post(`/groups/${group.id}/join`);
    await server.moveClock(eveningIn(server, 7));
    return showing(
      await openPhone({ member: visitor, link }),
      'detail.completed',
    );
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
