import { ERRORS, Refusal } from '@genchi/domain/errors';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { api } from '../../../src/services/api';

const readBody = data => (typeof data === 'string' ? JSON.parse(data) : data);

/**
 * Answers the app's requests from `replies`, keyed like 'GET /me'. A reply is a body, or a function of
 * `{ body, params, headers }` that returns one or throws a Refusal. Anything unlisted is not found.
 */
export const scriptServer = replies => {
  const server = {
    replies,
    requests: [],
    bodiesSentTo: route =>
      server.requests
        .filter(request => request.route === route)
        .map(request => request.body),
    asked: route =>
      waitFor(() => expect(server.bodiesSentTo(route)).not.toHaveLength(0)),
  };

  const answer = request => {
    if (!(request.route in server.replies)) {
      throw new Refusal('not_found');
    }
    const reply = server.replies[request.route];
    return typeof reply === 'function' ? reply(request) : reply;
  };

  api.defaults.adapter = async config => {
    const { method, url, params = {}, headers, data } = config;
    const request = {
      route: `${method.toUpperCase()} ${url}`,
      body: readBody(data),
      params,
      headers,
    };
    server.requests.push(request);
    try {
      return { config, status: 200, headers: {}, data: await answer(request) };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const { status } = ERRORS[error.code];
      const response = status && {
        status,
        headers: {},
        data: { error: error.toJSON() },
      };
      throw new AxiosError(error.message, undefined, config, null, response);
    }
  };
  return server;
};

export const refuse = (code, details) => () => {
  throw new Refusal(code, details);
};
