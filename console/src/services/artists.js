import { api } from './api.js';

export const fetchArtists = params => api.get('/operator/artists', { params });

export const saveArtist = artist => api.post('/operator/artists', artist);
