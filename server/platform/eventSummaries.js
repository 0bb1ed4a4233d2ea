// For queries that join `events` beside another table's own id and times.

export const EVENT_SUMMARY_COLUMNS = `
  events.title, events.artist_names, events.category, events.venue_name, events.area,
  events.starts_at, events.ends_at, events.cancelled_at`;

export const eventSummaryOf = row => ({
  id: row.eventId,
  title: row.title,
  artistNames: row.artistNames,
  category: row.category,
  venueName: row.venueName,
  area: row.area,
  startsAt: row.startsAt,
  endsAt: row.endsAt,
  cancelledAt: row.cancelledAt,
});
