import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from '../../src/components/common';
import { createWorld, ME, renderScreen } from './support/render';
import { renderApp } from './support/renderApp';

test('a first start opens on the welcome screen, in the language of the device', async () => {
  await renderApp({ language: 'ja' });
  expect(
    await screen.findByRole('button', { name: 'メールアドレスではじめる' }),
  ).toBeOnTheScreen();
});

test('a stored session opens on Search', async () => {
  await renderApp({
    world: createWorld({ token: 'token' }),
    replies: { 'GET /me': ME },
  });
  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

test('with nothing saved, Search loads without waiting for the account', async () => {
  const { server } = await renderApp({
    world: createWorld({ token: 'token' }),
    replies: { 'GET /me': () => new Promise(() => {}) },
  });
  await server.asked('GET /events');
  await server.asked('GET /discovery');
  expect(screen.queryByRole('tab', { name: 'Search' })).toBeNull();
});

test('a screen that fails to draw offers a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const Fragile = () => {
    if (broken) {
      throw new Error('broken');
    }
    return <Text>Mended</Text>;
  };
  await renderScreen(Fragile);
  const restart = await screen.findByRole('button', {
    name: 'Back to the start',
  });
  broken = false;
  await fireEventAsync.press(restart);
  expect(await screen.findByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
