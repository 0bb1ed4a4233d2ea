import { eventSummary, integer, shape } from '../../platform/schemas.js';

export const listedEventSchema = shape({
  ...eventSummary.properties,
  openGroupCount: integer,
});

/** SQL that is true of a row of `groups` that still takes members and that no block hides. */
export const isOpenTo = (viewer, now) => `
  groups.status IN ('open', 'confirmed') AND groups.joins_close_at > ${now}
  AND (groups.status = 'confirmed' OR groups.deadline_at > ${now})
  AND groups.member_count + groups.reserved_count < groups.capacity
  AND groups.id NOT IN (SELECT group_id FROM hidden_groups WHERE viewer_id = ${viewer})`;

export const EVENT_COLUMNS =
  'id, title, artist_names, category, venue_name, area, starts_at, ends_at, cancelled_at';

export const listedEventColumns = (viewer, now) => `${EVENT_COLUMNS},
  (SELECT count(*) FROM groups
   WHERE groups.event_id = events.id AND ${isOpenTo(viewer, now)}) AS open_group_count`;
