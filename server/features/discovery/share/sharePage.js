import { readFileSync } from 'node:fs';
import { FEE_YEN, GROUP_SIZE, MINIMUM_AGE } from '@genchi/domain/limits';
import { areaName } from '@genchi/domain/prefectures';
import { formatInJapan } from '@genchi/domain/time';
import Mustache from 'mustache';

const TEMPLATE = readFileSync(
  new URL('page.mustache', import.meta.url),
  'utf8',
);

const { min, max } = GROUP_SIZE;

const WORDS = {
  ja: {
    events: 'ひとり参戦どうし、現地で集まろう',
    groups: 'グループへのお誘いが届いています',
    cancelled: 'このイベントは中止になりました',
    ended: 'このイベントは終了しました',
    missing: 'ページが見つかりませんでした',
    open: 'Genchiアプリで開く',
    about: `Genchi（ゲンチ）は、ライブやイベントにひとりで行く人が${min}〜${max}人で現地集合・現地解散するアプリです。参加費は1回${FEE_YEN}円、${MINIMUM_AGE}歳以上限定。アプリをお持ちでない方は、インストール後にこのリンクをもう一度開いてください。`,
  },
  en: {
    events: 'Going alone? Meet other fans there',
    groups: "You're invited to join a group",
    cancelled: 'This event was cancelled',
    ended: 'This event is over',
    missing: "We couldn't find that page",
    open: 'Open in Genchi',
    about: `Genchi gathers people going alone into groups of ${min} to ${max}, who meet at the venue and part there. It costs ¥${FEE_YEN} an event and is for ages ${MINIMUM_AGE} and over. If you don't have the app yet, install it and open this link again.`,
  },
};

// Anyone may hold the link, a blocked member included, so a group's page tells only of its event.
const EVENT_ID = {
  events: '$1',
  groups: '(SELECT event_id FROM groups WHERE id = $1)',
};

const leadFor = (event, kind, now) => {
  if (event.cancelledAt) {
    return 'cancelled';
  }
  return event.endsAt <= now ? 'ended' : kind;
};

const factsOf = ({ startsAt, venueName, area }, language) => [
  formatInJapan(startsAt, 'fullDateTime', language),
  `${venueName} · ${areaName(area, language)}`,
];

export const renderSharePage = async (services, { kind, id, language }) => {
  const { db, clock, settings } = services;
  const event = await db.one(
    `SELECT title, venue_name, area, starts_at, ends_at, cancelled_at
     FROM events WHERE id = ${EVENT_ID[kind]}`,
    [id],
  );
  const words = WORDS[language];
  const isFound = Boolean(event);
  const lead = event ? words[leadFor(event, kind, clock.now())] : 'Genchi';
  const facts = event ? factsOf(event, language) : [];
  return {
    isFound,
    html: Mustache.render(TEMPLATE, {
      kind,
      id,
      language,
      words,
      isFound,
      lead,
      facts,
      title: event?.title ?? words.missing,
      description: [...facts, lead].join(' | '),
      publicUrl: settings.publicUrl,
    }),
  };
};
