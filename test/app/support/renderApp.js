import { renderAsync } from '@testing-library/react-native';
import { App } from '../../../App';
import { createWorld, setDeviceLanguage } from './render';
import { scriptServer } from './scriptedServer';

// The navigator and Paper set state from timers, which the testing library can then advance inside act().
jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });

/** Starts the whole app, as a phone would. */
export const renderApp = async ({
  world = createWorld(),
  language = 'en',
  replies = {},
} = {}) => {
  const server = scriptServer(replies);
  setDeviceLanguage(language);
  await renderAsync(<App {...world} />);
  return { server, world };
};
