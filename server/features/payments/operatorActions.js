import { Refusal } from '@genchi/domain/errors';
import { parseInput } from '@genchi/domain/fields';
import { paymentNoteInput } from '@genchi/domain/payments';
import { recordAudit } from '../../platform/audit.js';
import { inTransaction } from '../../platform/database.js';
import { isRefundable, readPaymentView } from './history.js';
import { lockPayment } from './ledger.js';
import { notifyPayer } from './notices.js';
import { settleNow } from './settle.js';

const audited =
  (action, act) =>
  async (services, { operatorId, paymentId, input }) => {
    const { note } = parseInput(paymentNoteInput, input);
    await inTransaction(services, async tx => {
      const payment = await lockPayment(tx, paymentId);
      if (!payment) {
        throw new Refusal('not_found');
      }
      if (payment.userId === operatorId) {
        throw new Refusal('own_case');
      }
      await act(tx, payment);
      await recordAudit(tx, {
        operatorId,
        action,
        subjectType: 'payment',
        subjectId: paymentId,
        details: { note, userId: payment.userId },
      });
    });
    await settleNow(services, [paymentId]);
    return readPaymentView(services, paymentId);
  };

/** Also tries a failed refund again. The member keeps any seat. */
export const refundByHand = audited('refund_payment', async (tx, payment) => {
  if (!isRefundable(payment)) {
    throw new Refusal('not_refundable');
  }
  await tx.db.run(
    `UPDATE payments SET goal = 'return', refunds_wanted = refunds_sent + 1, reason = $2,
       attention = NULL, attention_at = NULL, updated_at = $3
     WHERE id = $1`,
    [
      payment.id,
      payment.goal === 'return' ? payment.reason : 'operator_refund',
      tx.clock.now(),
    ],
  );
  if (payment.eventId) {
    await notifyPayer(tx, payment, 'fee_refunded');
  }
});

/** Takes a payment off the list until something else goes wrong with it. */
export const resolveByHand = audited('resolve_payment', async (tx, payment) => {
  if (!payment.attentionAt) {
    throw new Refusal('already_handled');
  }
  await tx.db.run('UPDATE payments SET attention_at = NULL WHERE id = $1', [
    payment.id,
  ]);
});
