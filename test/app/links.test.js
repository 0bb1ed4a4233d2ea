import { act, screen } from '@testing-library/react-native';
import { sampleEvent, sampleGroup } from './groups/samples';
import { createWorld, ME } from './support/render';
import { renderApp } from './support/renderApp';

const LINKS = [
  ['events/e1', sampleEvent(), 'Start group'],
  ['groups/g1', sampleGroup(), 'Join'],
];

const never = () => new Promise(() => {});

/** Launches signed in with nothing saved. The account arrives only when `answerAccount` is called. */
const launch = async (initialUrl, replies) => {
  let answer;
  let listener;
  const links = {
    getInitialURL: async () => initialUrl,
    subscribe: subscriber => {
      listener = subscriber;
      return () => {};
    },
  };
  const account = new Promise(resolve => (answer = resolve));
  const { server } = await renderApp({
    world: createWorld({ token: 'token', links }),
    replies: { 'GET /me': () => account, ...replies },
  });
  await server.asked('GET /me');
  return {
    server,
    tapLink: url => act(async () => listener(url)),
    answerAccount: () => act(async () => answer(ME)),
  };
};

test.each(LINKS)(
  'with nothing saved, %s is asked for alongside the account and drawn from that reply',
  async (path, reply, action) => {
    const route = `GET /${path}`;
    const { server, answerAccount } = await launch(`genchi://${path}`, {
      [route]: reply,
    });
    await server.asked(route);

    server.replies[route] = never;
    await answerAccount();
    expect(await screen.findByRole('button', { name: action })).toBeEnabled();
  },
);

test('a link tapped while the account is on its way does not wait for it', async () => {
  const { server, tapLink } = await launch(null, { 'GET /groups/g1': never });
  await tapLink('genchi://groups/g1');
  expect(server.bodiesSentTo('GET /groups/g1')).toHaveLength(1);
});

test('a link to a group that is gone says so once the account arrives', async () => {
  const { server, answerAccount } = await launch('genchi://groups/g1');
  await server.asked('GET /groups/g1');
  await answerAccount();
  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
});
