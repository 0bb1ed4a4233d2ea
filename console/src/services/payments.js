import { api } from './api.js';

export const fetchPaymentsNeedingAttention = cursor =>
  api.get('/operator/payments', { params: { cursor } });

export const fetchMemberPayments = (userId, cursor) =>
  api.get(`/operator/users/${userId}/payments`, { params: { cursor } });

/** `action` is 'refund' or 'resolve'. */
export const actOnPayment = (paymentId, action, note) =>
  api.post(`/operator/payments/${paymentId}/${action}`, { note });
