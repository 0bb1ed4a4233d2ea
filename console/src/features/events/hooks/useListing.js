import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { fetchEvent } from '../../../services/events.js';

/** The listing named in the address. Forms start from it, so none is kept from an earlier visit. */
export const useListing = () => {
  const { eventId } = useParams();
  const query = useQuery({
    queryKey: ['event', eventId],
    queryFn: () => fetchEvent(eventId),
    gcTime: 0,
  });
  return { query, address: `/events/${eventId}` };
};
