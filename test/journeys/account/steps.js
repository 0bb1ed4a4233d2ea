import { newEmail } from '../../support/people.js';

export const LONGEST_NICKNAME = `${'あ'.repeat(19)}👩‍🎤`;

export const field = (phone, key) =>
  phone.getByLabel(phone.t(key), { exact: true }).filter({ visible: true });

export const press = (phone, key) => phone.button(phone.t(key)).click();

export const tab = (phone, name) =>
  phone.getByRole('tab', { name: phone.t(`common:tabs.${name}`) });

export const askForCode = async (phone, email = newEmail()) => {
  await press(phone, 'onboarding:start');
  await field(phone, 'auth:email.label').fill(email);
  await press(phone, 'auth:email.send');
  await field(phone, 'auth:code.label').waitFor();
  return email;
};

export const fillBasics = async (
  phone,
  { nickname = 'Hana', birthDate = '19980412' } = {},
) => {
  await field(phone, 'profile:fields.nickname').fill(nickname);
  await field(phone, 'profile:fields.birthDate').fill(birthDate);
  await phone.getByRole('checkbox').click();
  await press(phone, 'common:next');
};

export const fillTastes = async (phone, artists = ['Blue Comet']) => {
  await field(phone, 'profile:fields.homeArea').selectOption('kanagawa');
  for (const artist of artists) {
    await field(phone, 'search:favourites.label').fill(artist);
    await phone.keyboard.press('Enter');
  }
};
