import { ERRORS, Refusal } from '@genchi/domain/errors';

// Lost connections, deadlocks, exhausted resources, lock and statement time-outs, shutdowns.
const PASSING_DATABASE_FAULT =
  /^(08...|40...|53...|55P03|57...|ECONNREFUSED|ECONNRESET|EPIPE)$/;
// pg gives these no code.
const PASSING_POOL_FAULT = /timeout|Connection terminated|not queryable/i;

const isPassing = error =>
  error.statusCode === 503 ||
  PASSING_DATABASE_FAULT.test(error.code) ||
  PASSING_POOL_FAULT.test(error.message);

const invalidField = ([{ instancePath, params }]) =>
  params.missingProperty ?? instancePath.split('/')[1];

/** What the caller is told about any error. Unexpected ones are logged and say nothing more. */
export const toRefusal = (error, log) => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    return new Refusal('invalid_request', {
      field: invalidField(error.validation),
    });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(
      error.statusCode === 413 ? 'too_large' : 'invalid_request',
    );
  }
  log.error({ err: error }, 'request failed');
  return new Refusal(isPassing(error) ? 'unavailable' : 'internal_error');
};

export const sendRefusal = (error, request, reply) => {
  const refusal = toRefusal(error, request.log);
  return reply
    .code(ERRORS[refusal.code].status)
    .send({ error: refusal.toJSON() });
};
