import { api } from './api.js';

export const fetchListingRequests = cursor =>
  api.get('/operator/listing-requests', { params: { cursor } });

export const declineListingRequest = id =>
  api.post(`/operator/listing-requests/${id}/decline`);
