import { press, tab } from '../journeys/account/steps.js';
import { signUp } from '../support/people.js';

// Every screen draws these states with the same parts, so one screen stands for all.
const openHistory = async ({ server, openPhone }, upset) => {
  const phone = await openPhone({ member: await signUp(server) });
  await tab(phone, 'Profile').click();
  await upset(phone);
  await press(phone, 'profile:paymentHistory');
  return phone;
};

const answering = reply => phone => phone.route('**/me/payments*', reply);

export const scenes = {
  splash: async ({ server, openPhone, t }) => {
    const phone = await openPhone({
      member: await signUp(server),
      beforeLaunch: page => page.route('**/me', () => {}),
    });
    await phone.getByLabel(t('loading')).waitFor();
    return phone;
  },

  loading: async stage => {
    const phone = await openHistory(
      stage,
      answering(() => {}),
    );
    await phone
      .getByLabel(stage.t('loading'))
      .filter({ visible: true })
      .waitFor();
    return phone;
  },

  failed: async stage => {
    const json = { error: { code: 'rate_limited' } };
    const phone = await openHistory(
      stage,
      answering(route => route.fulfill({ status: 429, json })),
    );
    await phone.button(stage.t('retry')).waitFor();
    return phone;
  },

  crash: async stage => {
    const json = { items: [{ id: 'without-its-fields' }], nextCursor: null };
    const phone = await openHistory(
      stage,
      answering(route => route.fulfill({ json })),
    );
    await phone.button(stage.t('crash.restart')).waitFor();
    return phone;
  },

  offline: async stage => {
    const phone = await openHistory(stage, page =>
      page.context().setOffline(true),
    );
    await phone.text(stage.t('offline.title')).waitFor();
    return phone;
  },
};
