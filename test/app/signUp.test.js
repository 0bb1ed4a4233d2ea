import { inJapan } from '@genchi/domain/time';
import { Picker } from '@react-native-picker/picker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fill, tap } from './support/gestures';
import { createWorld, ME } from './support/render';
import { renderApp } from './support/renderApp';
import { refuse } from './support/scriptedServer';

const PHOTO = { uri: 'file:///photo.jpg', file: 'photo' };

const startApp = async (world = createWorld({ token: 'token' }), replies) => {
  const app = await renderApp({
    world,
    replies: {
      'POST /auth/code': '',
      'POST /auth/verify': { token: 'token', user: null },
      'GET /me': refuse('signup_required'),
      'GET /me/card': { card: null },
      'POST /me': () => (app.server.replies['GET /me'] = ME),
      ...replies,
    },
  });
  return app;
};

const expectStep = async step => {
  await screen.findByText(`${step}/4`);
  expect(
    screen.getByRole('progressbar', { name: 'Sign-up progress' }),
  ).toHaveAccessibilityValue({ now: step, max: 4 });
};

const fillBasics = async (birthDate = '１９９８/４/１２') => {
  await fill('Nickname', 'Hana');
  await fill('Birth date', birthDate);
  await tap(/I agree/, 'checkbox');
  await tap('Next');
};

const chooseHomeArea = async area => {
  await expectStep(2);
  if (Platform.OS === 'ios') {
    await tap('Home area');
  }
  const picker = screen.UNSAFE_getByType(Picker);
  const position = picker.props.children
    .flat()
    .findIndex(item => item.props.value === area);
  await fireEventAsync(picker, 'valueChange', area, position);
  if (Platform.OS === 'ios') {
    await tap('Done');
  }
};

const finishFromStepTwo = async () => {
  await chooseHomeArea('osaka');
  await tap('Next');
  await tap('Add later');
  await tap('Finish sign-up');
};

const signInAs = async email => {
  await tap('Continue with email');
  await fill('Email address', email);
  await tap('Send code');
  await fill('Sign-in code', '407193');
};

test('someone aged 17 is refused at the first step, until the date is corrected', async () => {
  await startApp();
  await fillBasics(
    inJapan(Date.now()).subtract(17, 'years').format('YYYYMMDD'),
  );

  expect(await screen.findByText(/must be 18 or older/)).toBeOnTheScreen();
  await expectStep(1);
  await fill('Birth date', '19980412');
  expect(await screen.findByText(/12 April 1998/)).toBeOnTheScreen();
});

test('a missing agreement is pointed out beside the box and at the top of the screen', async () => {
  await startApp();
  await fill('Nickname', 'Hana');
  await fill('Birth date', '19980412');
  await tap('Next');

  expect(
    await screen.findAllByText('Agree to the rules to continue.'),
  ).toHaveLength(2);
  await expectStep(1);
});

test('sign-up can be finished without a card, and leaves no draft behind', async () => {
  const { server, world } = await startApp();
  await fillBasics();
  await finishFromStepTwo();

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  expect(server.bodiesSentTo('POST /me')).toMatchObject([
    {
      nickname: 'Hana',
      birthDate: '1998-04-12',
      agreedToRules: true,
      homeArea: 'osaka',
      language: 'en',
    },
  ]);
  expect(await world.storage.getItem('state.signUp')).not.toContain('Hana');
});

test('photo access is asked for only on picking, and a refusal leaves the default avatar', async () => {
  const photoPicker = { pick: jest.fn(async () => ({ refused: true })) };
  await startApp(createWorld({ token: 'token', photoPicker }));
  await fillBasics();
  await expectStep(2);
  expect(photoPicker.pick).not.toHaveBeenCalled();

  await tap('Choose a photo');
  expect(await screen.findByText(/can't see your photos/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { checked: true })).toHaveLength(1);
});

test('a photo that the server refuses does not undo the sign-up', async () => {
  const world = createWorld({
    token: 'token',
    photoPicker: { pick: async () => PHOTO },
  });
  await startApp(world, { 'PUT /me/avatar': refuse('invalid_image') });
  await fillBasics();
  await tap('Choose a photo');
  await finishFromStepTwo();

  expect(await screen.findByText(/Choose a JPEG/)).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

test("the server's refusal of a field returns to that field's step", async () => {
  await startApp(undefined, {
    'POST /me': refuse('underage', { field: 'birthDate' }),
  });
  await fillBasics();
  await finishFromStepTwo();

  await expectStep(1);
  expect(screen.getByText(/must be 18 or older/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Hana');
});

test.each([
  ['resumes for the same address', 'hana@example.com', 2],
  ['is not shown to another address', 'ren@example.com', 1],
])('after the session has lapsed, the draft %s', async (_, email, step) => {
  const { world } = await startApp(createWorld());
  await signInAs('hana@example.com');
  await fillBasics();
  await expectStep(2);
  await screen.unmountAsync();
  await world.tokenStore.clear();

  await startApp(world);
  await signInAs(email);
  await expectStep(step);
});

test('a link that opened the app is followed once sign-in and sign-up are done', async () => {
  const links = {
    getInitialURL: async () => 'genchi://events/e1',
    subscribe: () => () => {},
  };
  const { server } = await startApp(createWorld({ links }));
  await signInAs('hana@example.com');
  await fillBasics();
  await finishFromStepTwo();

  await server.asked('GET /events/e1');
  expect(screen.queryByRole('tab', { name: 'Search' })).toBeNull();
});
