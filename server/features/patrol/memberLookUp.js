import { cleanText, toPlainWidth } from '@genchi/domain/text';
import { recordAudit } from '../../platform/audit.js';
import { PAGE_SIZE, readCursor, toPage } from '../../platform/paging.js';
import { id as idSchema } from '../../platform/schemas.js';
import { LISTED_COLUMNS } from './members.js';

const ID = new RegExp(idSchema.pattern, 'i');

const NICKNAME_KEY = 'lookup_key(nickname) COLLATE "C"';
const EMAIL_KEY = 'email COLLATE "C"';

// A range, since a prepared LIKE cannot use the index.
const FIRST_MATCH = 'lookup_key($1)';
const LAST_MATCH = "lookup_key($1) || U&'\\+10FFFF'";
const BEFORE_ANY_ID = '00000000-0000-0000-0000-000000000000';

// $2 and $3 are the cursor: whether the last row matched by address, and its id.
// It is folded into the one lower bound, because given two, the scan may start from the looser.
const matchesBy = (key, byEmail, condition) => `
  (SELECT id, ${byEmail} AS by_email, ${key} AS key FROM users
   WHERE ${condition} AND ${key} <= ${LAST_MATCH} AND (${key}, id) > (
     greatest(${FIRST_MATCH}, (SELECT ${key} FROM users WHERE id = $3 AND $2 = ${byEmail})),
     CASE WHEN $2 = ${byEmail} THEN $3 ELSE '${BEFORE_ANY_ID}' END)
   ORDER BY key, id LIMIT ${PAGE_SIZE + 1})`;

const FIND_BY_PREFIX = `
  SELECT ${LISTED_COLUMNS}, by_email FROM (
    ${matchesBy(NICKNAME_KEY, false, '$2::boolean IS NOT true')}
    UNION ALL
    ${matchesBy(EMAIL_KEY, true, `(${NICKNAME_KEY} BETWEEN ${FIRST_MATCH} AND ${LAST_MATCH}) IS NOT true`)}
  ) found JOIN people USING (id) JOIN users USING (id)
  ORDER BY by_email, key, id LIMIT ${PAGE_SIZE + 1}`;

const findMembers = async ({ db }, typed, cursor) => {
  const everyone = `SELECT ${LISTED_COLUMNS} FROM people JOIN users USING (id)`;
  if (ID.test(typed)) {
    return toPage(await db.all(`${everyone} WHERE id = $1`, [typed]));
  }
  if (typed) {
    return toPage(
      await db.all(FIND_BY_PREFIX, [
        typed,
        ...readCursor(cursor, ['boolean', 'id']),
      ]),
      member => [member.byEmail, member.id],
    );
  }
  return toPage(
    await db.all(
      `${everyone} WHERE (signed_up_at, id) < (coalesce($1::timestamptz, 'infinity'), $2)
       ORDER BY signed_up_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
      readCursor(cursor, ['instant', 'id']),
    ),
    member => [member.signedUpAt, member.id],
  );
};

/** By id, or by the start of a nickname or address. With nothing typed, the newest members. */
export const lookUpMembers = async (
  services,
  { operatorId, q = '', cursor },
) => {
  const page = await findMembers(services, toPlainWidth(cleanText(q)), cursor);
  // The words typed may be an address, which must not outlive its account.
  await recordAudit(services, {
    operatorId,
    action: 'look_up_members',
    subjectType: 'user',
    details: { userIds: page.items.map(({ id }) => id) },
  });
  return page;
};
