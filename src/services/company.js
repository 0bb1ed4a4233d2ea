import { api } from './api';

export const companyQuery = {
  queryKey: ['company'],
  queryFn: ({ signal }) => api.get('/company', { signal }),
};
