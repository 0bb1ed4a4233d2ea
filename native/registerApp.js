import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { keychainTokenStore } from './keychainTokenStore';
import { libraryPhotoPicker } from './libraryPhotoPicker';

/** Registers the app with the phone's keychain, photos and storage, and what the entry point adds. */
export const registerApp = handedIn => {
  const storage = createAsyncStorage('genchi');
  const Genchi = () => (
    <App
      storage={storage}
      tokenStore={keychainTokenStore}
      photoPicker={libraryPhotoPicker}
      {...handedIn}
    />
  );
  AppRegistry.registerComponent(name, () => Genchi);
};
