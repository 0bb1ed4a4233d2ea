import { Refusal } from '@genchi/domain/errors';
import {
  handleNextAction,
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import { Linking } from 'react-native';
import { displayName } from '../app.json';
import { RADIUS, THEMES } from '../src/constants/theme';

const URL_SCHEME = 'genchi';
const RETURN_URL = `${URL_SCHEME}://stripe-redirect`;

// Some issuers run 3-D Secure in a browser, which comes back to the app by link.
const withStripe = async (publishableKey, present) => {
  await initStripe({ publishableKey, urlScheme: URL_SCHEME });
  const returns = Linking.addEventListener('url', ({ url }) =>
    handleURLCallback(url),
  );
  try {
    return await present();
  } finally {
    returns.remove();
  }
};

const presentCardForm = async setupToken => {
  const prepared = await initPaymentSheet({
    setupIntentClientSecret: setupToken,
    merchantDisplayName: displayName,
    returnURL: RETURN_URL,
    defaultBillingDetails: { address: { country: 'JP' } },
    link: { display: 'never' },
    appearance: {
      colors: { primary: THEMES.light.colors.accentFill },
      shapes: { borderRadius: RADIUS.tile },
    },
  });
  if (prepared.error) {
    throw new Refusal('card_provider_unavailable');
  }
  const { error, didCancel } = await presentPaymentSheet();
  if (error && error.code !== PaymentSheetError.Canceled) {
    throw new Refusal('card_not_saved');
  }
  return !error && !didCancel;
};

export const stripeCardSheet = {
  collectCard: ({ setupToken, publishableKey }) =>
    withStripe(publishableKey, () => presentCardForm(setupToken)),
  authenticate: ({ actionToken, publishableKey }) =>
    withStripe(
      publishableKey,
      async () => !(await handleNextAction(actionToken, RETURN_URL)).error,
    ),
};
