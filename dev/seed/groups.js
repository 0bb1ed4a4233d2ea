import { HOUR, MINUTE } from '@genchi/domain/time';
import { startGroup } from '../../test/support/groups.js';

// `at` is the start of an event's title and which of its dates. The first member starts the group.
export const UPCOMING_GROUPS = [
  {
    at: ['Blue Comet DOME', 0],
    members: 'haru emma',
    part: 'before',
    note: '初参戦です。開演前にグッズを見ながらお話ししませんか？ English OK!',
    meetSpot: '22ゲート前の時計の下',
  },
  {
    at: ['Blue Comet DOME', 0],
    members: 'mio yuzu taku',
    part: 'whole',
    capacity: 5,
    note: '開演前に写真を撮って、終わったら感想を語りましょう。',
    meetSpot: '水道橋駅 東口の改札前',
    chat: [
      ['mio', 'はじめまして！当日はよろしくお願いします🎶'],
      ['yuzu', 'よろしくお願いします！青いツアータオルを持っていきます'],
      ['taku', '福岡から遠征します。1曲目、何だと思いますか？'],
    ],
  },
  {
    at: ['Blue Comet DOME', 0],
    members: 'nao ren sora kana',
    part: 'after',
    capacity: 4,
    note: '終演後に30分だけ、セトリの感想会。',
    meetSpot: '噴水広場のベンチ',
  },
  {
    at: ['Blue Comet DOME', 1],
    members: 'jun',
    part: 'after',
    note: '2日目の余韻を分かち合いたいです。',
    meetSpot: '25ゲートの外',
  },
  {
    at: ['Blue Comet ツアーグッズ', 0],
    members: 'yuzu sora',
    part: 'whole',
    capacity: 4,
    note: '朝から並びます。防寒対策をお忘れなく！',
    meetSpot: '物販列の最後尾の看板',
  },
  {
    at: ['星屑シロップ 全国', 0],
    members: 'sora mio',
    part: 'before',
    note: 'コールの予習をしましょう。箱推し歓迎です。',
    meetSpot: '九段下駅 2番出口',
  },
  {
    at: ['星屑シロップ コラボ', 3],
    members: 'yuzu',
    part: 'whole',
    capacity: 4,
    note: '予約は各自でお願いします。',
    meetSpot: 'お店の入口',
  },
  {
    at: ['LUMINA9 JAPAN', 0],
    members: 'emma kana',
    part: 'before',
    note: "First K-POP show in Japan. Let's practise the fan chants!",
    meetSpot: 'けやきひろば 2F',
  },
  {
    at: ['LUMINA9 JAPAN', 2],
    members: 'kana jun nao',
    part: 'after',
    note: '',
    meetSpot: '大阪城公園駅の改札前',
  },
  {
    at: ['黒薔薇', 0],
    members: 'ren mio',
    part: 'before',
    note: '',
    meetSpot: '会場の向かいのコンビニ',
    isCancelled: true,
  },
  {
    at: ['SORAOTO', 0],
    members: 'nao haru ren jun',
    part: 'whole',
    note: '観たいステージは別々でもOK。お昼だけ一緒に食べましょう。',
    meetSpot: 'リストバンド交換所の横',
    chat: [
      ['nao', 'タイムテーブル出ましたね！'],
      ['haru', 'お昼は13時ごろでどうでしょう？'],
      [
        'ren',
        'ところで、誰でも稼げる副業のセミナーに興味ありませんか？',
        {
          by: 'haru',
          reason: 'religious_mlm',
          details: 'セミナーに勧誘されました。',
        },
      ],
    ],
  },
];

export const PAST_GROUP = {
  members: 'haru mio nao',
  part: 'after',
  note: '年に一度のワンマン、語りましょう。',
  meetSpot: '会場を出て右の自販機前',
  chat: [
    ['haru', '終演後、自販機の前で待っています。'],
    ['mio', '了解です！楽しみにしています'],
  ],
};

const say = async (members, groupId, [name, text, report]) => {
  const socket = await members[name].connect();
  const { message } = await socket.emitWithAck('message', {
    channelId: groupId,
    text,
  });
  socket.close();
  if (report) {
    await members[report.by].must.post('/reports', {
      ...report,
      targetUserId: members[name].id,
      groupId,
      messageId: message.id,
    });
  }
};

export const seedGroup = async (
  members,
  event,
  { members: names, chat = [], isCancelled, part, capacity, note, meetSpot },
) => {
  const [starter, ...joiners] = names.split(' ').map(name => members[name]);
  const meetAt = new Date(
    part === 'after'
      ? Date.parse(event.endsAt) + 15 * MINUTE
      : Date.parse(event.startsAt) - 1.5 * HOUR,
  );
  const { id } = await startGroup(starter, event, {
    part,
    capacity,
    note,
    meetSpot,
    meetAt,
  });
  for (const joiner of joiners) {
    await joiner.must.post(`/groups/${id}/join`);
  }
  for (const line of chat) {
    await say(members, id, line);
  }
  if (isCancelled) {
    await starter.must.post(`/groups/${id}/cancel`);
  }
};
