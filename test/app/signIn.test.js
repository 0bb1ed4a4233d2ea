import { act, screen } from '@testing-library/react-native';
import { useClockStore } from '../../src/store/useClockStore';
import { fill, tap } from './support/gestures';
import { ME } from './support/render';
import { renderApp } from './support/renderApp';
import { refuse } from './support/scriptedServer';

const askForCode = async replies => {
  const app = await renderApp({
    replies: { 'POST /auth/code': '', 'GET /me': ME, ...replies },
  });
  await tap('Continue with email');
  await fill('Email address', ' Hana＠Example.com ');
  await tap('Send code');
  return app;
};

test.each([
  ['full-width digits', '４０７１９３'],
  ['a space in the middle', '407 193'],
  ['a pasted sentence', 'Valid for 10 minutes: 407193'],
])('a code with %s signs in', async (_, typed) => {
  const { server, world } = await askForCode({
    'POST /auth/verify': { token: 'fresh', user: ME },
  });
  await fill('Sign-in code', typed);

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
  expect(server.bodiesSentTo('POST /auth/verify')).toEqual([
    { email: 'hana@example.com', code: '407193' },
  ]);
  expect(await world.tokenStore.read()).toBe('fresh');
});

test('a wrong code is named and cleared for another try', async () => {
  await askForCode({ 'POST /auth/verify': refuse('invalid_code') });
  await fill('Sign-in code', '111111');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a code that got no reply stays, to be sent again', async () => {
  const { server } = await askForCode({
    'POST /auth/verify': refuse('no_reply'),
  });
  await fill('Sign-in code', '407193');
  await screen.findByText(/couldn't reach Genchi/);

  server.replies['POST /auth/verify'] = { token: 'fresh', user: ME };
  await tap('Continue');
  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

test('a new code can be asked for only after the countdown', async () => {
  const { server } = await askForCode();
  expect(
    await screen.findByRole('button', { name: /new code in \d+ s/ }),
  ).toBeDisabled();

  await act(async () => useClockStore.setState({ offset: 60_000 }));
  await tap('Send a new code');

  expect(
    await screen.findByRole('button', { name: /new code in \d+ s/ }),
  ).toBeDisabled();
  expect(server.bodiesSentTo('POST /auth/code')).toHaveLength(2);
});

test('a refused request keeps the typed address', async () => {
  await askForCode({ 'POST /auth/code': refuse('rate_limited') });

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(/Hana/);
});
