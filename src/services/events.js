import { api } from './api';

export const searchEvents = (params, signal) =>
  api.get('/events', { params, signal });

export const fetchDiscovery = signal => api.get('/discovery', { signal });

export const suggestArtists = (q, signal) =>
  api.get('/artists', { params: { q }, signal });

/** An event with the first page of its groups. */
export const eventQuery = eventId => ({
  queryKey: ['event', eventId],
  queryFn: ({ signal }) => api.get(`/events/${eventId}`, { signal }),
});

export const fetchEventGroups = (eventId, params, signal) =>
  api.get(`/events/${eventId}/groups`, { params, signal });

export const setWatching = (eventId, isWatching) =>
  api[isWatching ? 'put' : 'delete'](`/events/${eventId}/watch`, {});

export const requestListing = wish => api.post('/listing-requests', wish);
