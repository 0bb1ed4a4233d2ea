import { TEXT_LIMITS } from '@genchi/domain/limits';
import { TEST_CARDS } from '../stand-ins/testCards.js';
import { listEvent } from '../support/events.js';
import { formGroup } from '../support/groups.js';
import { signUp } from '../support/people.js';

const openFromProfile = async (openPhone, member, row) => {
  const phone = await openPhone({ member });
  await phone.getByRole('tab').last().click();
  await phone.getByRole('button', { name: phone.t(row) }).click();
  return phone;
};

const openCard = async ({ server, openPhone }, card) =>
  openFromProfile(
    openPhone,
    await signUp(server, { card }),
    'profile:card.title',
  );

const openHistory = ({ openPhone }, member) =>
  openFromProfile(openPhone, member, 'profile:paymentHistory');

export const scenes = {
  'card-none': async stage => {
    const phone = await openCard(stage, null);
    await phone.button(stage.t('payments:card.add')).waitFor();
    return phone;
  },

  'card-saved': async stage => {
    const phone = await openCard(stage, TEST_CARDS.works);
    await phone.button(stage.t('payments:card.replace')).waitFor();
    return phone;
  },

  'history-empty': async stage => {
    const phone = await openHistory(stage, await signUp(stage.server));
    await phone.text(stage.t('payments:history.empty.title')).waitFor();
    return phone;
  },

  history: async stage => {
    const { server, t } = stage;
    const member = await signUp(server);
    const take = async (size, details, ...actions) => {
      const event = await listEvent(server, details);
      const { group } = await formGroup(server, { size, event });
      for (const action of actions) {
        await member.must.post(`/groups/${group.id}/${action}`);
      }
    };
    const longest = {
      title: ''.padEnd(TEXT_LIMITS.eventTitle.max, '結成十周年記念全国ツアー'),
      venueName: ''.padEnd(TEXT_LIMITS.venueName.max, '湾岸国際展示場'),
    };
    await take(1, longest, 'join', 'leave');
    await take(2, { title: '月夜シネマ ホールツアー' }, 'join', 'leave');
    await take(2, { title: 'SUMMER WAVE FES' }, 'join');
    await take(1, {}, 'join');
    await server.settle();

    const phone = await openHistory(stage, member);
    await phone.text(t('payments:history.standings.refunded.label')).waitFor();
    return phone;
  },
};
