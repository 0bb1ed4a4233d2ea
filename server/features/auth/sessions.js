import { hash, randomBytes } from 'node:crypto';
import { DAY } from '@genchi/domain/time';
import { closeSockets, sessionRoom, userRoom } from '../../platform/live.js';
import { sharedSelect } from '../../platform/lookUps.js';
import { ACCOUNT_COLUMNS } from '../profile/account.js';

const SESSION_LIFETIME = 365 * DAY;
const TOKEN_BYTES = 32;

const hashToken = token => hash('sha256', token, 'buffer');

export const openSession = async ({ db, clock }, userId) => {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.run(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [
      hashToken(token),
      userId,
      new Date(clock.now().getTime() + SESSION_LIFETIME),
    ],
  );
  return token;
};

const FIND_SESSION_ACCOUNT = sharedSelect(
  ['bytea', 'timestamptz'],
  `SELECT sessions.id AS session_id, ${ACCOUNT_COLUMNS}
   FROM sessions JOIN users ON users.id = sessions.user_id
   WHERE token_hash = $1 AND expires_at > $2 AND status NOT IN ('banned', 'deleted')`,
);

export const findSessionAccount = async ({ db, clock }, token) =>
  (await db.lookUp(FIND_SESSION_ACCOUNT, [hashToken(token), clock.now()]))[0];

export const closeSession = async (services, { id, sessionId }) => {
  await services.db.run('DELETE FROM sessions WHERE user_id = $1 AND id = $2', [
    id,
    sessionId,
  ]);
  closeSockets(services, [sessionRoom(sessionId)]);
};

export const closeEverySession = async (services, userId) => {
  await services.db.run('DELETE FROM sessions WHERE user_id = $1', [userId]);
  closeSockets(services, [userRoom(userId)]);
};

export const purgeSessions = async services => {
  const expired = await services.db.all(
    'DELETE FROM sessions WHERE expires_at <= $1 RETURNING id',
    [services.clock.now()],
  );
  closeSockets(
    services,
    expired.map(session => sessionRoom(session.id)),
  );
};
