import { MINUTE } from '@genchi/domain/time';
import { api } from './api.js';

export const searchEvents = params => api.get('/operator/events', { params });

export const fetchEvent = eventId =>
  api.get(`/operator/events/${encodeURIComponent(eventId)}`);

export const createEvent = listing =>
  api.post('/operator/events', { ...listing, unlessListed: true });

export const editEvent = (eventId, listing) =>
  api.patch(`/operator/events/${eventId}`, listing);

export const cancelEvent = (eventId, note) =>
  api.post(`/operator/events/${eventId}/cancel`, { note });

export const copyEvent = (eventId, dates) =>
  api.post(`/operator/events/${eventId}/copy`, { dates });

export const importEvents = ({ file, ...params }) =>
  api.postForm(
    '/operator/events/import',
    { file },
    { params, timeout: MINUTE },
  );

export const fetchImportTemplate = () =>
  api.get('/operator/events/template', { responseType: 'blob' });
