import { api } from './api.js';

export const fetchOverview = () => api.get('/operator/overview');
