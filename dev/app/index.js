import { registerApp } from '../../native/registerApp.js';
import { localPushGateway } from './localPushGateway.js';
import { createStandInCardSheet } from './standInCardSheet.js';

// Android reaches this after `adb reverse tcp:3000 tcp:3000`.
const apiUrl = process.env.GENCHI_API_URL || 'http://localhost:3000';

registerApp({
  apiUrl,
  cardSheet: createStandInCardSheet({ apiUrl }),
  push: localPushGateway,
});
