import { api } from './api.js';

export const fetchAuditLog = params => api.get('/operator/audit', { params });
