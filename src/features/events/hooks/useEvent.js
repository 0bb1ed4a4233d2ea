import { useQuery } from '@tanstack/react-query';
import { fetchEvent } from '../../../services/events';

export const eventKey = eventId => ['event', eventId];

/** An event with the first page of its groups. */
export const useEvent = (eventId, options) =>
  useQuery({
    queryKey: eventKey(eventId),
    queryFn: ({ signal }) => fetchEvent(eventId, signal),
    ...options,
  });
