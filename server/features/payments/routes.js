import {
  ATTENTION_KINDS,
  PAYMENT_MOVES,
  PAYMENT_REASONS,
  PAYMENT_STATES,
} from '@genchi/domain/payments';
import {
  boolean,
  choice,
  id,
  idParams,
  instant,
  integer,
  nullable,
  pageOf,
  pageQuery,
  person,
  shape,
  text,
} from '../../platform/schemas.js';
import { recordReading } from '../patrol/oversight.js';
import {
  listMemberPayments,
  listOwnPayments,
  listPaymentsNeedingAttention,
} from './history.js';
import { refundByHand, resolveByHand } from './operatorActions.js';

const payment = shape({
  id,
  userId: nullable(id),
  groupId: nullable(id),
  event: nullable(
    shape({ id, title: text, venueName: text, startsAt: instant }),
  ),
  amountYen: integer,
  providerIntentId: nullable(text),
  state: nullable(choice(PAYMENT_STATES)),
  reason: nullable(choice(PAYMENT_REASONS)),
  inFlight: nullable(choice(PAYMENT_MOVES)),
  refundFailed: boolean,
  createdAt: instant,
  updatedAt: instant,
});

const operatorPayment = shape({
  ...payment.properties,
  member: nullable(person),
  disputed: boolean,
  isRefundable: boolean,
  attention: nullable(choice(ATTENTION_KINDS)),
  attentionAt: nullable(instant),
});

export const routes = (app, services) => {
  app.get(
    '/me/payments',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Payment history, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(payment) },
      },
    },
    request => listOwnPayments(services, request.user.id, request.query.cursor),
  );

  app.get(
    '/operator/payments',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Payments that need attention, the longest waiting first',
        querystring: pageQuery,
        response: { 200: pageOf(operatorPayment) },
      },
    },
    request => listPaymentsNeedingAttention(services, request.query.cursor),
  );

  app.get(
    '/operator/users/:id/payments',
    {
      config: { access: 'operator' },
      schema: {
        summary: "A member's payments, newest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(operatorPayment) },
      },
    },
    async ({ user, params, query }) => {
      await recordReading(services, {
        operatorId: user.id,
        userId: params.id,
        action: 'read_payments',
      });
      return listMemberPayments(services, params.id, query.cursor);
    },
  );

  const operatorAction = (name, summary, act) =>
    app.post(
      `/operator/payments/:id/${name}`,
      {
        config: { access: 'operator' },
        schema: {
          summary,
          params: idParams,
          body: shape({ note: text }),
          response: { 200: operatorPayment },
        },
      },
      ({ user, params, body }) =>
        act(services, {
          operatorId: user.id,
          paymentId: params.id,
          input: body,
        }),
    );
  operatorAction('refund', 'Refund a fee, or retry its refund', refundByHand);
  operatorAction('resolve', 'Mark a payment as dealt with', resolveByHand);
};
