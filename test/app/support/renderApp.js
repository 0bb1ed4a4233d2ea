import { renderAsync } from '@testing-library/react-native';
import { App } from '../../../App';
import { createWorld, setDeviceLanguage } from './render';
import { scriptServer } from './scriptedServer';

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
