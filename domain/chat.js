import { object } from 'yup';
import { textField } from './fields.js';
import { TEXT_LIMITS } from './limits.js';
import { DAY, formatInJapan, HOUR, MINUTE } from './time.js';

export const CHAT_RETENTION = 30 * DAY;
export const SEND_LIMIT = { max: 60, windowMs: MINUTE };
export const MAX_UNREAD_COUNT = 100;

export const ARRIVALS = ['arrived', 'late'];
export const ARRIVAL_OPENS_HOURS = 6;

/** The system messages that a member causes on the day. The rest never count as unread. */
export const MEETUP_MESSAGE_KINDS = ['spot_changed', ...ARRIVALS];

export const messageInput = object({ text: textField(TEXT_LIMITS.message) });
export const spotMeInput = object({ spotMe: textField(TEXT_LIMITS.spotMe) });
export const meetSpotInput = object({
  meetSpot: textField(TEXT_LIMITS.meetSpot),
});

export const isArrivalOpen = (meetAt, now) =>
  new Date(meetAt) - now <= ARRIVAL_OPENS_HOURS * HOUR;

const DELETED_USER = { ja: '退会したユーザー', en: 'Deleted user' };

export const senderName = (nickname, language) =>
  nickname ?? DELETED_USER[language];

const CANCELLATIONS = {
  ja: {
    starter_cancelled: '作成者がグループを中止しました',
    too_few_members:
      '期限までに3人集まらなかったため、グループは不成立になりました',
    event_cancelled: 'イベントの中止にともない、グループも中止になりました',
    other: 'グループは中止になりました',
  },
  en: {
    starter_cancelled: 'The starter cancelled the group',
    too_few_members:
      'Fewer than three joined in time, so the group is cancelled',
    event_cancelled: 'The event was called off, so the group is cancelled',
    other: 'The group is cancelled',
  },
};

const SYSTEM_WORDING = {
  member_joined: {
    ja: ({ name }) => `${name}が参加しました`,
    en: ({ name }) => `${name} joined`,
  },
  member_left: {
    ja: ({ name }) => `${name}が退出しました`,
    en: ({ name }) => `${name} left`,
  },
  starter_changed: {
    ja: ({ name }) => `${name}が作成者を引き継ぎました`,
    en: ({ name }) => `${name} is now the starter`,
  },
  group_confirmed: {
    ja: () => 'グループが成立しました！当日は現地で会いましょう',
    en: () => 'The group is confirmed. See you at the venue!',
  },
  below_minimum: {
    ja: () => 'メンバーが3人未満になりましたが、グループは成立したままです',
    en: () => 'Fewer than three members remain. The meetup is still on',
  },
  group_cancelled: {
    ja: ({ reason }) => CANCELLATIONS.ja[reason] ?? CANCELLATIONS.ja.other,
    en: ({ reason }) => CANCELLATIONS.en[reason] ?? CANCELLATIONS.en.other,
  },
  group_completed: {
    ja: () => 'おつかれさまでした！このグループは終了しました',
    en: () => 'This meetup has ended. Thanks for coming!',
  },
  event_changed: {
    ja: ({ meetAt, venueName }) =>
      `イベント情報が変更されました。集合は${meetAt}、会場は${venueName}です`,
    en: ({ meetAt, venueName }) =>
      `The event has changed. You now meet on ${meetAt} at ${venueName}`,
  },
  spot_changed: {
    ja: ({ meetSpot }) => `集合場所が「${meetSpot}」に変わりました`,
    en: ({ meetSpot }) => `The meeting spot is now “${meetSpot}”`,
  },
  arrived: {
    ja: ({ name }) => `${name}が到着しました`,
    en: ({ name }) => `${name} is here`,
  },
  late: {
    ja: ({ name }) => `${name}は少し遅れます`,
    en: ({ name }) => `${name} is running late`,
  },
};

export const SYSTEM_MESSAGE_KINDS = Object.keys(SYSTEM_WORDING);

/** `nickname` is that of the member it is about. Gives undefined for a kind newer than this app. */
export const wordSystemMessage = ({ kind, values }, nickname, language) =>
  SYSTEM_WORDING[kind]?.[language]({
    ...values,
    name:
      nickname && language === 'ja'
        ? `${nickname}さん`
        : senderName(nickname, language),
    meetAt:
      values?.meetAt && formatInJapan(values.meetAt, 'dateTime', language),
  });
