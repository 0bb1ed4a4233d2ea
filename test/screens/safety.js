import { HOUR } from '@genchi/domain/time';
import { formChat } from '../support/chat.js';
import { listEvent } from '../support/events.js';
import { startGroup } from '../support/groups.js';
import { signUp, signUpOperator } from '../support/people.js';
import { block, decide } from '../support/safety.js';
import { fansIn } from './support/fans.js';

const LONGEST_NICKNAME = '遠征大好きみなと＠ドーム全通したい会社員';
const REASON = {
  ja: '宗教やビジネスへの勧誘にあたる言動を確認しました。Genchiでは、あらゆる勧誘行為を禁止しています。',
  en: 'We found religious or business recruitment from your account. Recruiting of any kind is not allowed on Genchi.',
};

const memberCard = async ({ server, openPhone, language, t }) => {
  const [viewer, other] = fansIn(language);
  const { group, members } = await formChat(server, [
    { ...viewer, favouriteArtists: ['Blue Comet', '月曜日のネオン'] },
    {
      nickname: LONGEST_NICKNAME,
      favouriteArtists: [
        'Blue Comet',
        '月曜日のネオン',
        'LUMINA',
        'しおさい',
        'The Midnight Paper Lantern Orchestra and Their Seaside Choir',
      ],
    },
    other,
  ]);
  const phone = await openPhone({
    member: members[0],
    link: `genchi://groups/${group.id}`,
  });
  await phone.getByRole('button', { name: LONGEST_NICKNAME }).click();
  await phone.text(t('safety:card.inCommon')).waitFor();
  return phone;
};

const sanctioned =
  action =>
  async ({ server, openPhone, language }) => {
    const member = await signUp(server, { language });
    await decide(
      await signUpOperator(server),
      action,
      member,
      REASON[language],
    );
    const phone = await openPhone({ member });
    await phone.text(REASON[language]).waitFor();
    return phone;
  };

const openSetting = async (phone, key) => {
  await phone
    .getByRole('tab', { name: phone.t('common:tabs.Profile') })
    .click();
  await phone.button(phone.t(key)).click();
};

export const scenes = {
  'member-card': memberCard,

  report: async stage => {
    const phone = await memberCard(stage);
    await phone.button(phone.t('safety:card.report')).click();
    await phone.getByRole('radio').nth(1).click();
    return phone;
  },

  'offer-to-leave': async stage => {
    const phone = await memberCard(stage);
    await phone.button(phone.t('safety:card.block')).click();
    await phone.button(phone.t('safety:block.action')).click();
    await phone.button(phone.t('groups:leave.stay')).click({ trial: true });
    return phone;
  },

  'blocked-list': async ({ server, openPhone }) => {
    const member = await signUp(server);
    for (const nickname of ['Kenji', 'ゆう', LONGEST_NICKNAME]) {
      await block(member, await signUp(server, { nickname }));
    }
    const phone = await openPhone({ member });
    await openSetting(phone, 'profile:blockedUsers');
    await phone.text('Kenji').waitFor();
    return phone;
  },

  'blocked-empty': async ({ server, openPhone, t }) => {
    const phone = await openPhone({ member: await signUp(server) });
    await openSetting(phone, 'profile:blockedUsers');
    await phone.text(t('safety:blocked.none')).waitFor();
    return phone;
  },

  warning: sanctioned('warn'),

  suspension: sanctioned('suspend'),

  deletion: async ({ server, openPhone }) => {
    const startsAt = new Date(server.clock.now().getTime() + 40 * HOUR);
    const {
      event,
      members: [member],
    } = await formChat(server, undefined, { startsAt });
    await startGroup(
      member,
      await listEvent(server, {
        title: '月曜日のネオン 全国ホールツアー「夜明けの通勤電車」追加公演',
      }),
    );
    const phone = await openPhone({ member });
    await openSetting(phone, 'profile:deleteAccount');
    await phone.text(event.title).waitFor();
    return phone;
  },
};
