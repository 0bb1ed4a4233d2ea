import { useAction } from '../../../hooks/useAction';
import { changeMeetup, meetupQuery } from '../../../services/meetup';
import { queryClient } from '../../../services/queryClient';

/** An action that changes one part of the card, and shows the card that the server sends back. */
export const useMeetupChange = (groupId, part, options) =>
  useAction(async values => {
    const meetup = await changeMeetup(groupId, part, values);
    queryClient.setQueryData(meetupQuery(groupId).queryKey, meetup);
  }, options);
