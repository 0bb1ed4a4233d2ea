import { CopyEventPage } from './pages/CopyEventPage.jsx';
import { EditEventPage } from './pages/EditEventPage.jsx';
import { EventPage } from './pages/EventPage.jsx';
import { EventsPage } from './pages/EventsPage.jsx';
import { NewEventPage } from './pages/NewEventPage.jsx';
import './events.css';

export const routes = [
  { path: 'events', Component: EventsPage },
  { path: 'events/new', Component: NewEventPage },
  { path: 'events/:eventId', Component: EventPage },
  { path: 'events/:eventId/edit', Component: EditEventPage },
  { path: 'events/:eventId/copy', Component: CopyEventPage },
];
