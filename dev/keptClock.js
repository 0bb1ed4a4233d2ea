import { createMovableClock } from '../test/stand-ins/movableClock.js';
import { queryOnce } from './databases.js';

/** A movable clock that keeps its setting in the database, so that a restart does not turn time back. */
export const openKeptClock = async databaseUrl => {
  await queryOnce(
    databaseUrl,
    `CREATE SCHEMA IF NOT EXISTS stand_in;
     CREATE TABLE IF NOT EXISTS stand_in.clock AS SELECT 0::float8 AS offset_ms`,
  );
  const [kept] = await queryOnce(
    databaseUrl,
    'SELECT offset_ms FROM stand_in.clock',
  );
  const clock = createMovableClock(kept.offset_ms);
  return {
    now: clock.now,
    set: instant =>
      queryOnce(databaseUrl, 'UPDATE stand_in.clock SET offset_ms = $1', [
        clock.set(instant),
      ]),
  };
};
