import { inJapan } from '@genchi/domain/time';
import {
  askForCode,
  field,
  fillBasics,
  fillTastes,
  LONGEST_NICKNAME,
  press,
  tab,
} from '../journeys/account/steps.js';
import { formGroup } from '../support/groups.js';
import { signIn, signUp } from '../support/people.js';

const ARTISTS = [
  'Blue Comet',
  '星降るシネマ',
  'The Midnight Paper Lantern Orchestra and Their Many Friends',
];

const openSignUp = async ({ server, openPhone }) =>
  openPhone({ member: await signIn(server) });

const reachTastes = async stage => {
  const phone = await openSignUp(stage);
  await fillBasics(phone, { nickname: LONGEST_NICKNAME });
  await fillTastes(phone, ARTISTS);
  return phone;
};

const reachCard = async stage => {
  const phone = await reachTastes(stage);
  await press(phone, 'common:next');
  await phone.button(phone.t('payments:card.add')).waitFor();
  return phone;
};

const openProfile = async ({ server, openPhone, language }) => {
  const member = await signUp(server, {
    email: 'hana@genchi.test',
    nickname: language === 'ja' ? 'はな' : 'Hana',
    favouriteArtists: ARTISTS.slice(0, 2),
    language,
  });
  const phone = await openPhone({ member });
  await tab(phone, 'Profile').click();
  return phone;
};

const fromProfile = (rowKey, awaitedKey) => async stage => {
  const phone = await openProfile(stage);
  await phone.text(phone.t(rowKey)).click();
  await phone.text(phone.t(awaitedKey)).waitFor();
  return phone;
};

const welcomeSlide =
  position =>
  async ({ openPhone }) => {
    const phone = await openPhone();
    await phone
      .getByRole('tab')
      .nth(position - 1)
      .click();
    return phone;
  };

export const scenes = {
  welcome: async ({ openPhone, t }) => {
    const phone = await openPhone();
    await phone.button(t('onboarding:start')).waitFor();
    return phone;
  },
  'welcome-2': welcomeSlide(2),
  'welcome-3': welcomeSlide(3),
  email: async ({ openPhone }) => {
    const phone = await openPhone();
    await press(phone, 'onboarding:start');
    await field(phone, 'auth:email.label').fill('hana@genchi.test');
    return phone;
  },
  code: async ({ openPhone }) => {
    const phone = await openPhone();
    await askForCode(phone, 'hana@genchi.test');
    await field(phone, 'auth:code.label').fill('407');
    return phone;
  },
  'sign-up-1': async stage => {
    const phone = await openSignUp(stage);
    await fillBasics(phone, {
      nickname: LONGEST_NICKNAME,
      birthDate: inJapan(stage.server.clock.now())
        .subtract(17, 'years')
        .format('YYYYMMDD'),
    });
    await phone.getByRole('alert').waitFor();
    return phone;
  },
  'sign-up-2': reachTastes,
  'sign-up-3': reachCard,
  'sign-up-4': async stage => {
    const phone = await reachCard(stage);
    await press(phone, 'signUp:card.later');
    await phone.text(LONGEST_NICKNAME).waitFor();
    return phone;
  },
  profile: openProfile,
  notices: async ({ server, openPhone, t }) => {
    const { members } = await formGroup(server);
    const phone = await openPhone({ member: members[0] });
    await phone.getByRole('button', { name: t('notices:title') }).click();
    await phone.text(t('notices:new')).first().waitFor();
    return phone;
  },
  'notices-empty': async ({ server, openPhone, t }) => {
    const phone = await openPhone({ member: await signUp(server) });
    await press(phone, 'notices:title');
    await phone.text(t('notices:empty.title')).waitFor();
    return phone;
  },
  'edit-profile': fromProfile('profile:edit.title', 'profile:edit.fixed'),
  preferences: fromProfile(
    'profile:preferences.title',
    'profile:preferences.alwaysMailed',
  ),
  language: fromProfile('profile:language.title', 'profile:language.note'),
  'sign-out': fromProfile('profile:signOut.action', 'profile:signOut.title'),
  rules: fromProfile('legal:titles.Rules', 'legal:ruleSections.basics'),
  contact: fromProfile('legal:titles.Contact', 'legal:contact.company'),
  terms: fromProfile('legal:titles.Terms', 'documents:clauses.Terms.0.0'),
  privacy: fromProfile('legal:titles.Privacy', 'documents:clauses.Privacy.0.0'),
  'commerce-notice': fromProfile(
    'legal:titles.CommerceNotice',
    'documents:clauses.CommerceNotice.0.0',
  ),
};
