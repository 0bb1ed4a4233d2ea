import { api } from './api';
import { queryClient } from './queryClient';

/** Its data is null until sign-up is finished. */
export const accountQuery = {
  queryKey: ['me'],
  queryFn: ({ signal }) =>
    api.get('/me', { signal }).catch(error => {
      if (error.code !== 'signup_required') {
        throw error;
      }
      return null;
    }),
};

/** Takes the account from a write's reply, ahead of any older read still on its way. */
export const keepAccount = async account => {
  await queryClient.cancelQueries({
    queryKey: accountQuery.queryKey,
    exact: true,
  });
  queryClient.setQueryData(accountQuery.queryKey, account);
};

export const finishSignUp = profile => api.post('/me', profile);

export const editAccount = changes => api.patch('/me', changes);

export const uploadAvatar = file => {
  const form = new FormData();
  form.append('file', file);
  return api.putForm('/me/avatar', form);
};

export const removeAvatar = () => api.delete('/me/avatar');
