import {
  arrayOf,
  eventSummary,
  id,
  instant,
  shape,
  text,
} from '../../platform/schemas.js';

export const listingFields = {
  title: text,
  artistNames: arrayOf(text),
  category: text,
  venueName: text,
  area: text,
  startsAt: instant,
  endsAt: instant,
  keywords: arrayOf(text),
};

export const listingSchema = shape({
  ...eventSummary.properties,
  keywords: arrayOf(text),
  createdBy: id,
  createdAt: instant,
});
