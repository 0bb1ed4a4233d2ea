import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from '../../../App';
import { queryClient } from '../../../src/services/queryClient';
import { createStandInCardSheet } from '../../app/standInCardSheet';
import { clockMoves } from '../clockMoves';
import { links } from './links';
import { photoPicker } from './photoPicker';
import { createTokenStore } from './tokenStore';

const phone = new URLSearchParams(location.search).get('phone') ?? 'A';
const apiUrl = location.origin;

// The app takes its time from the server's replies, so a moved clock needs a new one.
clockMoves.onmessage = () => queryClient.invalidateQueries();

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
