import { isCancel } from 'axios';
import { api } from './api';

export const memberCardQuery = userId => ({
  queryKey: ['memberCard', userId],
  queryFn: ({ signal }) => api.get(`/users/${userId}`, { signal }),
});

export const blocksQuery = {
  queryKey: ['blocks'],
  fetchPage: ({ cursor, signal }) =>
    api.get('/blocks', { params: { cursor }, signal }),
};

export const blockMember = blockedId => api.post('/blocks', { blockedId });

export const unblockMember = blockedId => api.delete(`/blocks/${blockedId}`);

export const sendReport = report => api.post('/reports', report);

export const sanctionQuery = {
  queryKey: ['me', 'sanction'],
  queryFn: ({ signal }) => api.get('/me/sanction', { signal }),
  gcTime: 0,
};

export const acknowledgeWarning = id =>
  api.post('/me/sanction/acknowledge', {}, { params: { id } });

// A saved copy could promise a refund whose time has passed.
export const deletionQuery = {
  queryKey: ['myGroups', 'onDeletion'],
  queryFn: ({ signal }) => api.get('/me/deletion', { signal }),
  gcTime: 0,
  meta: { persist: false },
};

// Deleting revokes the session. If another request learns that first, this reply is dropped as stale.
export const deleteAccount = () =>
  api.delete('/me').catch(error => {
    if (!isCancel(error)) {
      throw error;
    }
  });
