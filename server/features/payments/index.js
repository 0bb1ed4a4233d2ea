import { noticeKinds } from './notices.js';
import {
  DISPUTABLE,
  RECENT,
  reconcile,
  reconcileBatch,
  syncIntent,
} from './reconcile.js';
import { routes } from './routes.js';
import { resumePayments, settlePayment } from './settle.js';

const counting =
  condition =>
  async ({ db }) =>
    (await db.one(`SELECT count(*) FROM payments WHERE ${condition}`)).count;

export const payments = {
  routes,
  noticeKinds,
  tasks: {
    settle_payment: settlePayment,
    sync_intent: syncIntent,
    reconcile_batch: reconcileBatch,
    reconcile_recent: services => reconcile(services, RECENT),
    reconcile_disputable: services => reconcile(services, DISPUTABLE),
  },
  schedule: {
    reconcile_recent: '43 * * * *',
    // 04:13 in Japan.
    reconcile_disputable: '13 19 * * *',
  },
  sweeps: [resumePayments],
  gauges: {
    payments_in_flight: {
      help: 'Payments waiting for the provider',
      read: counting('next_step IS NOT NULL'),
    },
    payments_needing_attention: {
      help: 'Payments that are stuck, disputed or not refunded, waiting for an operator',
      read: counting('attention_at IS NOT NULL'),
    },
  },
};
