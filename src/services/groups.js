import { api } from './api';

const keyed = key => ({ headers: { 'Idempotency-Key': key } });

export const groupQuery = groupId => ({
  queryKey: ['group', groupId],
  queryFn: ({ signal }) => api.get(`/groups/${groupId}`, { signal }),
});

export const fetchMyGroups = ({ when, cursor, signal }) =>
  api.get('/me/groups', { params: { when, cursor }, signal });

// These three give the group, or a reservation that waits for 3-D Secure.
export const startGroup = (plan, key) => api.post('/groups', plan, keyed(key));

export const joinGroup = (groupId, key) =>
  api.post(`/groups/${groupId}/join`, {}, keyed(key));

export const payAgain = (groupId, key) =>
  api.post(`/groups/${groupId}/pay`, {}, keyed(key));

export const completeReservation = reservationId =>
  api.post(`/reservations/${reservationId}/complete`, {});

export const abandonReservation = reservationId =>
  api.delete(`/reservations/${reservationId}`);

export const leaveGroup = (groupId, expectedOutcome) =>
  api.post(`/groups/${groupId}/leave`, { expectedOutcome });

export const cancelGroup = groupId => api.post(`/groups/${groupId}/cancel`, {});
