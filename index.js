import { registerApp } from './native/registerApp';
import { stripeCardSheet } from './native/stripeCardSheet';

registerApp({ apiUrl: process.env.GENCHI_API_URL, cardSheet: stripeCardSheet });
