import { eventSummary, integer, shape } from '../../platform/schemas.js';

export const listedEventSchema = shape({
  ...eventSummary.properties,
  openGroupCount: integer,
});

/** SQL that is true of a row of `groups` that still takes members and that no block hides. */
export const isOpenTo = (viewer, now) => `
  groups.status IN ('open', 'confirmed') AND groups.joins_close_at > ${now}
  AND (groups.status = 'confirmed' OR groups.deadline_at > ${now})
  AND groups.id NOT IN (SELECT group_id FROM hidden_groups WHERE viewer_id = ${viewer})`;

export const listedEventColumns = (viewer, now) => `
  events.id, title, artist_names, events.category, venue_name, events.area,
  events.starts_at, events.ends_at, cancelled_at,
  (SELECT count(*) FROM groups
   WHERE groups.event_id = events.id AND ${isOpenTo(viewer, now)}) AS open_group_count`;
