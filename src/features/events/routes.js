import { EventDetailScreen } from './screens/EventDetailScreen';

export const eventRoutes = [
  {
    name: 'EventDetail',
    component: EventDetailScreen,
    getId: ({ params }) => params.eventId,
  },
];
