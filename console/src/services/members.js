import { api } from './api.js';

export const lookUpMembers = params => api.get('/operator/users', { params });
