import { api } from './api';

export const fetchNotices = ({ cursor, signal }) =>
  api.get('/me/notices', { params: { cursor }, signal });

export const markNoticesRead = upToId =>
  api.post('/me/notices/read', { upToId });
