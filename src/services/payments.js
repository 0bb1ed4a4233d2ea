import { api } from './api';

export const cardQuery = {
  queryKey: ['me', 'card'],
  queryFn: async ({ signal }) => (await api.get('/me/card', { signal })).card,
};

export const startCardSetup = () => api.post('/me/card/setup');

export const confirmCardSetup = async setupToken =>
  (await api.post('/me/card/confirm', { setupToken })).card;

export const fetchPayments = ({ cursor, signal }) =>
  api.get('/me/payments', { params: { cursor }, signal });
