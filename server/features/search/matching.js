import { parseInput } from '@genchi/domain/fields';
import { keywordInput, searchTerms } from '@genchi/domain/search';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';

const ROWS = PAGE_SIZE + 1;
// Past this many, a further token costs more to look up than it rules out.
const MAX_PIECES = 4;
// As a subquery, so that the planner counts on stopping early and keeps to the date index.
const GLANCE = '(SELECT 100)';

const TERMS = '$1::text[]';
const PATTERNS = '$2::text[]';
const LABELS = '$3::text[]';
const EARLIEST = '$4::timestamptz';
const LATEST = '$5::timestamptz';
const REACHED = '($6::timestamptz, $7::uuid)';

const FORWARDS = {
  order: 'ASC',
  beyond: '>',
  resumesFrom: 'earliest',
};

export const BACKWARDS = {
  order: 'DESC',
  beyond: '<',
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

// REACHED is null on the first page.
const matchesBeyondCursor = ({ beyond }) => `coalesce(
  folded LIKE ALL (${PATTERNS}) AND (cardinality(${LABELS}) = 0 OR ${LABELS} <@ ARRAY[area, category])
  AND (starts_at, event_id) ${beyond} ${REACHED}, true)`;

const inDateOrder = ({ direction: { order } }) =>
  `ORDER BY starts_at ${order}, event_id ${order}`;

const isInSpan = ({ condition }) =>
  `starts_at BETWEEN ${EARLIEST} AND ${LATEST} AND ${condition}`;

const firstMatches = (source, count, search) => `ARRAY(
  SELECT event_id FROM ${source} found
  WHERE ${isInSpan(search)} AND ${matchesBeyondCursor(search.direction)} AND ${search.lookUp}
  ${inDateOrder(search)} LIMIT ${count})`;

// Mentions TERMS because PostgreSQL refuses a parameter that a statement never uses.
const walkDates = search =>
  `CASE WHEN ${TERMS} = '{}' THEN ${firstMatches('event_search', ROWS, search)} END`;

const nearestEvents = search => `(
  SELECT * FROM event_search WHERE ${isInSpan(search)} ${inDateOrder(search)} LIMIT ${GLANCE})`;

// A very common word fills the page from the next few events, however many a week holds.
const glance = search => `coalesce((
  SELECT ids FROM (SELECT ${firstMatches(nearestEvents(search), ROWS, search)} OFFSET 0) glance (ids)
  WHERE cardinality(ids) = ${ROWS}), '{}')`;

// OFFSET 0 keeps the planner off the date index.
const CANDIDATES_OF_WEEK = `(
  SELECT * FROM event_search
  WHERE search_tokens(search_week(starts_at), folded, ARRAY[area, category])
    @> ${tokensOf('weeks[step]', 'pieces')}
  OFFSET 0)`;

const listedWeeks = ({ order }) => `ARRAY(
  SELECT week FROM search_weeks WHERE week BETWEEN (SELECT search_week($4)) AND (SELECT search_week($5))
  ORDER BY week ${order})`;

// Asks the index for one week at a time until the page is full.
const walkWeeks = search => `(
  WITH RECURSIVE walk (weeks, pieces, step, ids) AS (
    SELECT ${listedWeeks(search.direction)}, ${piecesOf(TERMS)} || ${LABELS}, 1, ${glance(search)}
    UNION ALL
    SELECT weeks, pieces, step + 1,
      ids || ${firstMatches(CANDIDATES_OF_WEEK, `${ROWS} - cardinality(ids)`, search)}
    FROM walk WHERE step <= cardinality(weeks) AND cardinality(ids) < ${ROWS})
  SELECT ids FROM walk WHERE step > cardinality(weeks) OR cardinality(ids) = ${ROWS})`;

/**
 * Makes a function that gives one page of matching events, by start and then id.
 * `columns` reads from `events`. `condition` tests the event_search row `found`, and `lookUp`,
 * which may read other tables, tests it once it matches. All take the call's `values` from $8 on.
 */
export const eventFinder = ({
  columns,
  condition,
  lookUp = 'true',
  direction = FORWARDS,
}) => {
  const [byDate, byToken] = [walkDates, walkWeeks].map(
    walk => `SELECT ${columns} FROM events
      WHERE id = ANY (${walk({ direction, condition, lookUp })}::uuid[])
      ORDER BY starts_at ${direction.order}, id ${direction.order}`,
  );

  return async ({ db }, { q, area, category, cursor, ...span }, values) => {
    const terms = termsOf(q);
    const labels = [area, category].filter(Boolean);
    const [reached, reachedId] = readCursor(cursor, ['instant', 'id']);
    const { earliest = '0001-01-01', latest = '9999-12-31' } = {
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
