import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
// Metro loads a module on first use, and the first screen asks for its words before anything uses this one.
import '../src/locales';
import { createKeychainTokenStore } from './keychainTokenStore';
import { libraryPhotoPicker } from './libraryPhotoPicker';
import { inOrder } from './orderedStorage';

/** Registers the app with the phone's keychain, photos and storage, and what the entry point adds. */
export const registerApp = handedIn => {
  const storage = inOrder(createAsyncStorage('genchi'));
  const tokenStore = createKeychainTokenStore(storage);
  const Genchi = () => (
    <App
      storage={storage}
      tokenStore={tokenStore}
      photoPicker={libraryPhotoPicker}
      {...handedIn}
    />
  );
  AppRegistry.registerComponent(name, () => Genchi);
};
