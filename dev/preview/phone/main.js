import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from '../../../App';
import { createStandInCardSheet } from '../../app/standInCardSheet';
import { links } from './links';
import { photoPicker } from './photoPicker';
import { createTokenStore } from './tokenStore';

const phone = new URLSearchParams(location.search).get('phone') ?? 'A';
const apiUrl = location.origin;

AppRegistry.registerComponent('Genchi', () => App);
AppRegistry.runApplication('Genchi', {
  rootTag: document.getElementById('phone'),
  initialProps: {
    apiUrl,
    storage: createAsyncStorage(`genchi-${phone}`),
    tokenStore: createTokenStore(phone),
    photoPicker,
    cardSheet: createStandInCardSheet({ apiUrl }),
    links,
  },
});
