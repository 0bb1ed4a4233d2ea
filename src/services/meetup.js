import { api, apiAddress } from './api';
import { nullIfGone } from './chat';

export const meetupQuery = groupId => ({
  queryKey: ['meetup', groupId],
  queryFn: ({ signal }) =>
    api.get(`/groups/${groupId}/meetup`, { signal }).catch(nullIfGone),
});

/** `part` is 'spot', 'spot-me' or 'arrival'. Replies with the whole card. */
export const changeMeetup = (groupId, part, values) =>
  api.put(`/groups/${groupId}/meetup/${part}`, values);

export const fetchCalendarAddress = async groupId =>
  apiAddress((await api.post(`/groups/${groupId}/calendar-link`)).path);
