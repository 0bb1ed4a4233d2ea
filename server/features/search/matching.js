import { parseInput } from '@genchi/domain/fields';
import { keywordInput, searchTerms } from '@genchi/domain/search';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';

const ROWS = PAGE_SIZE + 1;
// Past this many, a further token costs more to look up than it rules out.
const MAX_PIECES = 6;

/**
 * A parameter that the planner cannot see into. Given the values, PostgreSQL would plan
 * each search afresh, which takes longer than running it.
 */
export const opaque = (position, type) =>
  `(SELECT $${position}::${type})::${type}`;

const TERMS = opaque(1, 'text[]');
const PATTERNS = opaque(2, 'text[]');
const LABELS = opaque(3, 'text[]');
const EARLIEST = opaque(4, 'timestamptz');
const LATEST = opaque(5, 'timestamptz');
const REACHED = `(${opaque(6, 'timestamptz')}, ${opaque(7, 'uuid')})`;
const IN_SPAN = `starts_at BETWEEN ${EARLIEST} AND ${LATEST}`;

const FORWARDS = {
  order: 'ASC',
  beyond: '>',
  remainingWeeks: `starts_at >= search_week_start(week + 1) AND starts_at <= ${LATEST}`,
  resumesFrom: 'earliest',
};

export const BACKWARDS = {
  order: 'DESC',
  beyond: '<',
  remainingWeeks: `starts_at < search_week_start(week) AND starts_at >= ${EARLIEST}`,
  resumesFrom: 'latest',
};

export const termsOf = q => searchTerms(parseInput(keywordInput, { q }).q);

export const containing = term => `%${term.replace(/[%_\\]/g, '\\$&')}%`;

/** SQL for the indexed pieces that any text holding all of `terms` must have. */
export const piecesOf = terms => `ARRAY(
  SELECT substr(term, greatest(least(at, length(term) - 1), 1), 2)
  FROM unnest(${terms}::text[]) term, generate_series(1, length(term), 2) at
  ORDER BY at LIMIT ${MAX_PIECES})`;

export const tokensOf = (week, pieces) =>
  `ARRAY(SELECT search_token(${week}, unnest(${pieces})))`;

const wanted = ({ beyond }, condition) => `${IN_SPAN}
  AND coalesce((starts_at, event_id) ${beyond} ${REACHED}, true)
  AND folded LIKE ALL (${PATTERNS}) AND ${LABELS} <@ ARRAY[area, category] AND ${condition}`;

const inDateOrder = ({ order }) =>
  `ORDER BY starts_at ${order}, event_id ${order}`;

const walkDates = (direction, condition) => `ARRAY(
  SELECT event_id FROM event_search found
  WHERE ${TERMS} = '{}' AND ${wanted(direction, condition)}
  ${inDateOrder(direction)} LIMIT ${ROWS})`;

const firstWeek = ({ order }, span) =>
  `(SELECT search_week(starts_at) FROM event_search WHERE ${span} ORDER BY starts_at ${order} LIMIT 1)`;

// Asks the index for one week at a time until the page is full, so a common word reads one week's
// matches and a rare one reads next to nothing. OFFSET 0 keeps the planner off the date index.
const walkWeeks = (direction, condition) => `(
  WITH RECURSIVE walk (week, ids, pieces) AS (
    SELECT ${firstWeek(direction, IN_SPAN)}, '{}'::uuid[], ${piecesOf(TERMS)} || ${LABELS}
    UNION ALL
    SELECT ${firstWeek(direction, direction.remainingWeeks)}, ids || ARRAY(
      SELECT event_id FROM (
        SELECT * FROM event_search
        WHERE search_tokens(search_week(starts_at), folded, ARRAY[area, category])
          @> ${tokensOf('week', 'pieces')}
        OFFSET 0) found
      WHERE ${wanted(direction, condition)}
      ${inDateOrder(direction)} LIMIT ${ROWS} - cardinality(ids)), pieces
    FROM walk WHERE week IS NOT NULL AND cardinality(ids) < ${ROWS})
  SELECT ids FROM walk WHERE week IS NULL OR cardinality(ids) = ${ROWS})`;

/**
 * Makes a function that gives one page of matching events, by start and then id.
 * `columns` reads from `events`, `condition` from the event_search row `found`,
 * and both take the call's `values` from $8 on.
 */
export const eventFinder = ({ columns, condition, direction = FORWARDS }) => {
  const [byDate, byToken] = [walkDates, walkWeeks].map(
    walk => `SELECT ${columns} FROM events
      WHERE id = ANY (${walk(direction, condition)}::uuid[])
      ORDER BY starts_at ${direction.order}, id ${direction.order}`,
  );

  return async ({ db }, { q, area, category, cursor, ...span }, values) => {
    const terms = termsOf(q);
    const labels = [area, category].filter(Boolean);
    const [reached, reachedId] = readCursor(cursor, ['instant', 'id']);
    const { earliest = '-infinity', latest = 'infinity' } = {
      ...span,
      ...(reached && { [direction.resumesFrom]: reached }),
    };
    const rows = await db.all(
      terms.length + labels.length > 0 ? byToken : byDate,
      [
        terms,
        terms.map(containing),
        labels,
        earliest,
        latest,
        reached,
        reachedId,
        ...values,
      ],
    );
    return toPage(rows, event => [event.startsAt, event.id]);
  };
};
