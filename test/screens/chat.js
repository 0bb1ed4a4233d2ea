import { DAY, MINUTE } from '@genchi/domain/time';
import { removeMessage } from '../../server/features/chat/moderation.js';
import { openChat } from '../journeys/support/chat.js';
import { enter, formChat } from '../support/chat.js';
import { fansIn } from './support/fans.js';

const SCRIPTS = {
  ja: {
    listing: { title: 'Blue Comet アリーナツアー', venueName: '湾岸アリーナ' },
    fans: fansIn('ja').slice(0, 4),
    spotMe: [
      '白いトートバッグ',
      '黄色いキャップ',
      '青いツアータオル',
      '黒いリュックに缶バッジ',
    ],
    meetSpot: '22番ゲートの時計前',
    lines: [
      'はじめまして！ひとり参戦は初めてなので心強いです',
      'よろしくお願いします！物販も並びますか？',
      'ペンライト買えました🙌',
      '時計の右側にいます',
      'いま駅を出ました。あと5分です！',
    ],
  },
  en: {
    listing: { title: 'Blue Comet Dome Tour', venueName: 'Tokyo Bay Dome' },
    fans: fansIn('en').slice(0, 4),
    spotMe: [
      'White tote bag',
      'Yellow cap',
      'Blue tour towel',
      'Black rucksack with badges',
    ],
    meetSpot: 'Gate 22, under the clock',
    lines: [
      "Hi! It's my first show alone, so I'm glad of the company",
      'Same here! Is anyone queuing for merch?',
      'Got the penlight 🙌',
      "I'm to the right of the clock",
      'Just left the station. Five minutes!',
    ],
  },
};

const longest = (length, start = '') =>
  start.padEnd(length, '東京ドーム二十二番ゲート前の大きな時計');

const LONGEST_SCRIPT = {
  listing: { title: longest(120), venueName: longest(80) },
  fans: fansIn('ja').map(fan => ({
    ...fan,
    nickname: longest(20, fan.nickname),
  })),
  spotMe: Array(6).fill(longest(60)),
  meetSpot: longest(100),
  lines: [longest(1000), longest(1000), 'OK', 'W'.repeat(40), 'W'.repeat(40)],
};

/** A chat that began the day before, 25 minutes before its group meets. */
const stageTheDay = async (
  { server, openPhone, language },
  script = SCRIPTS[language],
) => {
  const { listing, fans, spotMe, meetSpot, lines } = script;
  const { group, members } = await formChat(
    server,
    fans.map(fan => ({ ...fan, language })),
    listing,
  );
  const sockets = await Promise.all(
    members.map(member => enter(member, group.id)),
  );
  const change = (who, part, body) =>
    members[who].must.put(`/groups/${group.id}/meetup/${part}`, body);

  server.clock.set(new Date(group.meetAt) - DAY);
  await sockets[1].say(lines[0]);
  await sockets[0].say(lines[1]);
  await change(0, 'spot', { meetSpot });
  await Promise.all(
    spotMe.map((line, who) => change(who, 'spot-me', { spotMe: line })),
  );
  await server.moveClock(new Date(group.meetAt) - 25 * MINUTE);
  await change(2, 'arrival', { arrival: 'late' });
  await change(1, 'arrival', { arrival: 'arrived' });
  await sockets[1].say(lines[2]);
  await sockets[1].say(lines[3]);
  await sockets[0].say(lines[4]);

  const phone = await openPhone({ member: members[0] });
  return { phone, chat: await openChat(phone) };
};

const stageMeetup = async (stage, script) => {
  const { phone, chat } = await stageTheDay(stage, script);
  await chat.card.getByRole('button').first().click();
  await phone.text(stage.t('meetup:whoToLookFor')).waitFor();
  return phone;
};

const stageNewGroup = async ({ server, openPhone, language }) => {
  const { listing, fans } = SCRIPTS[language];
  const { group, members } = await formChat(server, fans.slice(0, 2), listing);
  const phone = await openPhone({ member: members[0] });
  await openChat(phone);
  return { phone, group, members };
};

export const scenes = {
  'on-the-day': async stage => (await stageTheDay(stage)).phone,

  'offline-longest-text': async stage => {
    const { phone, chat } = await stageTheDay(stage, LONGEST_SCRIPT);
    await chat.box.fill(longest(30));
    await phone.context().setOffline(true);
    await phone.text(stage.t('offline.banner')).waitFor();
    return phone;
  },

  'read-only': async stage => {
    const { phone, group, members } = await stageNewGroup(stage);
    const { message } = await (await enter(members[1], group.id)).say('Spam');
    await removeMessage(stage.server.services, message.id);
    await members[0].must.post(`/groups/${group.id}/cancel`);
    await phone.button(stage.t('chat:send')).waitFor({ state: 'hidden' });
    return phone;
  },

  gone: async stage => {
    const { phone, group, members } = await stageNewGroup(stage);
    await members[0].must.post(`/groups/${group.id}/leave`);
    await phone.text(stage.t('chat:gone.title')).waitFor();
    return phone;
  },

  meetup: stage => stageMeetup(stage),

  'meetup-longest-text': stage => stageMeetup(stage, LONGEST_SCRIPT),

  'spot-me-sheet': async stage => {
    const { phone } = await stageNewGroup(stage);
    await phone.text(stage.t('meetup:spotMe.add')).click();
    await phone.button(stage.t('meetup:spotMe.save')).click({ trial: true });
    return phone;
  },
};
