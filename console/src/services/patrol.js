import { api } from './api.js';

export const fetchCases = cursor =>
  api.get('/operator/cases', { params: { cursor } });

export const fetchMember = userId => api.get(`/operator/users/${userId}`);

export const fetchOpenReports = (userId, cursor) =>
  api.get(`/operator/users/${userId}/reports`, { params: { cursor } });

export const fetchHistory = (userId, cursor) =>
  api.get(`/operator/users/${userId}/history`, { params: { cursor } });

export const fetchReport = reportId => api.get(`/operator/reports/${reportId}`);

export const sendDecision = (userId, { action, ...decision }) =>
  api.post(`/operator/users/${userId}/${action}`, decision);

export const removeMessage = (reportId, messageId) =>
  api.delete(`/operator/reports/${reportId}/messages/${messageId}`);

export const removeNote = reportId =>
  api.delete(`/operator/reports/${reportId}/note`);

export const removeAvatar = userId =>
  api.delete(`/operator/users/${userId}/avatar`);
