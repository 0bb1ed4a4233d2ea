const EMAIL_ADDRESS = /[\w.!#$%&'*+=?^`{|}~-]+@[\w-]+\.[\w.-]+/g;

// Mail servers quote addresses in their errors.
const withoutAddresses = text => text?.replace(EMAIL_ADDRESS, '[address]');

// A database error's other properties quote the row, chat text included.
const describeError = error => ({
  type: error.name,
  code: error.code,
  message: withoutAddresses(error.message),
  stack: withoutAddresses(error.stack),
});

export const loggerOptions = (level, stream) => ({
  level,
  stream,
  serializers: { err: describeError },
});

/** Logs the route's pattern: its address could hold a search, an email address or a signed link. */
export const logRequest = (request, reply, done) => {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'request',
  );
  done();
};
