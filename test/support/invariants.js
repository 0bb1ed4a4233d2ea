// Each query lists the rows that break a rule.

const SEATED = `(SELECT count(*) FROM memberships WHERE group_id = groups.id AND state = 'joined')`;

const told = kind =>
  `(SELECT count(*) FROM messages WHERE channel_id = groups.id AND system_kind = '${kind}')`;

const ALWAYS = {
  'members and reservations fit the capacity': `
    SELECT id FROM groups, LATERAL (
      SELECT ${SEATED} AS seated, count(*) AS reserved FROM reservations
      WHERE group_id = groups.id AND state = 'pending' AND purpose = 'join') actual
    WHERE seated <> member_count OR reserved <> reserved_count OR seated + reserved > capacity`,
  "a live group's status follows its members": `
    SELECT id FROM groups WHERE closed_at IS NULL AND (
      ${SEATED} = 0 OR (status = 'full') <> (${SEATED} = capacity) OR (status = 'open' AND ${SEATED} >= 3))`,
  "a live group's starter is its earliest member": `
    SELECT id FROM groups WHERE closed_at IS NULL AND starter_id <> (
      SELECT user_id FROM memberships WHERE group_id = groups.id AND state = 'joined'
      ORDER BY join_order LIMIT 1)`,
  'a member has one seat per event': `
    SELECT user_id FROM memberships JOIN groups ON groups.id = group_id
    WHERE state = 'joined' AND status <> 'cancelled' GROUP BY user_id, groups.event_id HAVING count(*) > 1`,
  'no join crosses a block': `
    SELECT later.id FROM blocks
    JOIN memberships later ON later.user_id IN (blocker_id, blocked_id) AND later.joined_at > blocks.created_at
    JOIN memberships earlier ON earlier.group_id = later.group_id AND earlier.join_order < later.join_order
      AND earlier.user_id IN (blocker_id, blocked_id) AND earlier.user_id <> later.user_id
    WHERE earlier.left_at IS NULL OR earlier.left_at > later.joined_at`,
  'nothing is charged before confirmation': `
    SELECT payments.id FROM payments LEFT JOIN groups ON groups.id = group_id
    WHERE payments.event_id IS NOT NULL AND state IN ('captured', 'refunded')
      AND (confirmed_at IS NULL OR membership_id IS NULL)`,
  'a membership is charged at most once': `
    SELECT membership_id FROM payments WHERE state IN ('captured', 'refunded')
    GROUP BY membership_id HAVING count(*) > 1`,
  'each join, leave and confirmation has one system message': `
    SELECT id FROM (
      SELECT * FROM groups WHERE closed_at IS NULL OR id IN (SELECT id FROM channels)) groups
    WHERE ${told('member_joined')} <> (SELECT count(*) FROM memberships WHERE group_id = groups.id)
      OR ${told('member_left')} <> ${told('member_joined')} - ${SEATED}
      OR ${told('group_confirmed')} <> (confirmed_at IS NOT NULL)::int
      OR ${told('group_cancelled')} <> (status = 'cancelled')::int
      OR ${told('group_completed')} <> (status = 'completed')::int`,
};

const BARRED_SEATS = `
  SELECT memberships.id FROM memberships
  JOIN groups ON groups.id = group_id JOIN users ON users.id = user_id
  WHERE state = 'joined' AND closed_at IS NULL AND meet_at > $1
    AND users.status IN ('suspended', 'banned', 'deleted')`;

const FEES = `
  SELECT payments.id FROM payments
  LEFT JOIN memberships seat ON seat.payment_id = payments.id LEFT JOIN groups ON groups.id = seat.group_id`;

const ONCE_SETTLED = {
  'no payment waits for the provider':
    'SELECT id, next_step FROM payments WHERE next_step IS NOT NULL',
  'no hold is left without a seat in an open group': `${FEES}
    WHERE payments.state = 'authorized' AND (seat.state = 'joined' AND status = 'open') IS NOT TRUE
      AND NOT EXISTS (SELECT FROM reservations WHERE payment_id = payments.id AND state = 'pending')`,
  'a confirmed seat is paid for, or its member has been asked to pay': `${FEES}
    WHERE seat.state = 'joined' AND status IN ('confirmed', 'full')
      AND (payments.state IN ('captured', 'refunded') OR pay_by IS NOT NULL) IS NOT TRUE`,
  'a fee that is owed back is refunded, on its way, or before an operator': `${FEES}
    WHERE payments.state = 'captured' AND refund IS DISTINCT FROM 'pending' AND attention IS NULL
      AND CASE seat.state
        WHEN 'joined' THEN status = 'cancelled' WHEN 'left' THEN reason <> 'left_late' ELSE true END`,
};

const describe = (rule, rows) =>
  rows.map(row => `${rule}: ${JSON.stringify(row)}`);

const breaches = async (db, rules) => {
  const lists = Object.values(rules).map(
    query => `ARRAY(SELECT found FROM (${query}) found)`,
  );
  const { rows } = await db.one(`SELECT json_build_array(${lists}) AS rows`);
  return Object.keys(rules).flatMap((rule, at) => describe(rule, rows[at]));
};

const ledgerDifferences = async (db, provider) => {
  const line = ({ id, state, amountYen }) => `${id} ${state} ¥${amountYen}`;
  const theirs = new Set((await provider.ledger()).map(line));
  const payments = await db.all(
    `SELECT provider_intent_id AS id, coalesce(state, 'requires_action') AS state, amount_yen
     FROM payments WHERE provider_intent_id IS NOT NULL`,
  );
  const ours = new Set(payments.map(line));
  const missingFrom = (books, others) =>
    [...others].filter(entry => !books.has(entry));
  return [
    ...describe("only in the provider's ledger", missingFrom(ours, theirs)),
    ...describe('only in our ledger', missingFrom(theirs, ours)),
  ];
};

/** The broken rules among those that hold at every moment, in words. */
export const findViolations = async ({ db, clock }) => [
  ...(await breaches(db, ALWAYS)),
  ...describe(
    'barred accounts hold no future seat',
    await db.all(BARRED_SEATS, [clock.now()]),
  ),
];

/** Adds the rules about money, which hold once jobs have drained and abandoned reservations have expired. */
export const findSettledViolations = async ({ db, clock, provider }) => [
  ...(await findViolations({ db, clock })),
  ...(await breaches(db, ONCE_SETTLED)),
  ...(await ledgerDifferences(db, provider)),
];
