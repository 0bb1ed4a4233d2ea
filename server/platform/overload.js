import { Refusal } from '@genchi/domain/errors';

const MAX_WAITING_PER_CONNECTION = 40;

/** Past its capacity the server refuses at once, so that the requests it has taken still finish in time. */
export const refuseWhenOverloaded = pool => (request, reply, done) => {
  const hasRoom =
    pool.waitingCount < pool.options.max * MAX_WAITING_PER_CONNECTION;
  if (hasRoom || request.routeOptions.config.servedWhenOverloaded) {
    return done();
  }
  reply.header('retry-after', 1);
  done(new Refusal('unavailable'));
};
