import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import * as stripe from '@stripe/stripe-react-native';
import { Linking } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createKeychainTokenStore } from '../../native/keychainTokenStore';
import { libraryPhotoPicker } from '../../native/libraryPhotoPicker';
import { inOrder } from '../../native/orderedStorage';
import { stripeCardSheet } from '../../native/stripeCardSheet';

// These libraries run only on a phone, so this checks our side of each against its documented results.

jest.mock('@stripe/stripe-react-native', () => ({
  ...require('@stripe/stripe-react-native/jest/mock.js'),
  PaymentSheetError: { Canceled: 'Canceled' },
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      entries.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

const install = name => createKeychainTokenStore(createAsyncStorage(name));

test('the keychain keeps the token until it is cleared', async () => {
  const tokenStore = install('only');
  await tokenStore.write('token');
  expect(await tokenStore.read()).toBe('token');
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test('a token left in the keychain by a deleted app does not sign in a new install', async () => {
  await install('deleted').write('token');
  expect(await install('new').read()).toBeNull();
});

test('a storage call waits for the one before it, and goes ahead if that fails', async () => {
  let failWrite;
  const write = new Promise((_, reject) => (failWrite = reject));
  const removeMany = jest.fn(async () => 'removed');
  const storage = inOrder({ setItem: () => write, removeMany });

  const written = storage.setItem('draft', 'words');
  const removed = storage.removeMany(['draft']);
  await Promise.resolve();
  expect(removeMany).not.toHaveBeenCalled();

  failWrite(new Error('disk full'));
  await expect(written).rejects.toThrow('disk full');
  expect(await removed).toBe('removed');
});

test.each([
  [{ didCancel: true }, null],
  [{ errorCode: 'permission' }, { refused: true }],
  [
    {
      assets: [{ uri: 'file:///a.jpg', type: 'image/jpeg', fileName: 'a.jpg' }],
    },
    {
      uri: 'file:///a.jpg',
      file: { uri: 'file:///a.jpg', type: 'image/jpeg', name: 'a.jpg' },
    },
  ],
])('the photo picker turns %j into %j', async (response, picked) => {
  launchImageLibrary.mockResolvedValue(response);
  expect(await libraryPhotoPicker.pick()).toEqual(picked);
});

describe("Stripe's card sheet", () => {
  const collect = () =>
    stripeCardSheet.collectCard({ setupToken: 'seti', publishableKey: 'pk' });
  const authenticate = () =>
    stripeCardSheet.authenticate({ actionToken: 'pi', publishableKey: 'pk' });

  test("opens with the server's key and setup token", async () => {
    stripe.presentPaymentSheet.mockResolvedValue({});
    expect(await collect()).toBe(true);
    expect(stripe.initStripe).toHaveBeenCalledWith(
      expect.objectContaining({ publishableKey: 'pk' }),
    );
    expect(stripe.initPaymentSheet).toHaveBeenCalledWith(
      expect.objectContaining({ setupIntentClientSecret: 'seti' }),
    );
  });

  test('tells being closed apart from failing', async () => {
    stripe.presentPaymentSheet.mockResolvedValue({
      error: { code: 'Canceled' },
    });
    expect(await collect()).toBe(false);
    stripe.presentPaymentSheet.mockResolvedValue({ error: { code: 'Failed' } });
    await expect(collect()).rejects.toMatchObject({ code: 'card_not_saved' });
  });

  test("hands Stripe the link by which an issuer's page returns", async () => {
    stripe.handleNextAction.mockImplementation(async (_, url) => {
      const [, listener] = Linking.addEventListener.mock.lastCall;
      listener({ url });
      return {};
    });
    expect(await authenticate()).toBe(true);
    expect(stripe.handleURLCallback).toHaveBeenCalledWith(
      'genchi://stripe-redirect',
    );
  });

  test('reports a failed challenge', async () => {
    stripe.handleNextAction.mockResolvedValue({ error: { code: 'Failed' } });
    expect(await authenticate()).toBe(false);
  });
});
