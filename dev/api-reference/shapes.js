import {
  area,
  category,
  eventSummary,
  id,
  instant,
  person,
} from '../../server/platform/schemas.js';
import { listRoutes } from '../routeTable.js';

const routes = await listRoutes();

const replyOf = path =>
  routes.find(({ method, url }) => method === 'GET' && url === path).schema
    .response[200];
const itemOf = path => replyOf(path).properties.items.items;

export const OBJECT_SHAPES = {
  User: replyOf('/me'),
  Person: person,
  Event: eventSummary,
  FoundEvent: itemOf('/events'),
  Group: replyOf('/groups/:id'),
  Payment: itemOf('/me/payments'),
  Message: itemOf('/channels/:id/messages'),
  Meetup: replyOf('/groups/:id/meetup'),
  Notice: itemOf('/me/notices'),
  Listing: itemOf('/operator/events'),
  Account: replyOf('/operator/users/:id'),
  Report: replyOf('/operator/reports/:id'),
  PaymentRecord: itemOf('/operator/payments'),
};

export const SHAPES = { id, time: instant, area, category, ...OBJECT_SHAPES };
