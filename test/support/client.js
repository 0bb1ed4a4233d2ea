import { io } from 'socket.io-client';

const readBody = response =>
  response.headers.get('content-type')?.includes('json')
    ? response.json()
    : response.text();

/**
 * One person's access to a server. `get`, `post` and the rest give `{ status, headers, body, code }`;
 * their twins under `must` give the body alone, and throw on a refusal.
 */
export const createClient = (url, token) => {
  const send = method => async (path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const reply = await readBody(response);
    return {
      status: response.status,
      headers: response.headers,
      body: reply,
      code: reply?.error?.code,
    };
  };

  const insist =
    method =>
    async (path, ...rest) => {
      const { status, body } = await send(method)(path, ...rest);
      if (status >= 300) {
        throw new Error(
          `${method} ${path} gave ${status} ${JSON.stringify(body)}`,
        );
      }
      return body;
    };

  const perMethod = make =>
    Object.fromEntries(
      ['get', 'post', 'put', 'patch', 'delete'].map(method => [
        method,
        make(method),
      ]),
    );

  return {
    token,
    ...perMethod(send),
    must: perMethod(insist),
    /** The same person, through another server. */
    via: otherUrl => createClient(otherUrl, token),
    /** A connected socket. `socket.heard(event)` lists that event's payloads so far. */
    connect: () =>
      new Promise((resolve, reject) => {
        const socket = io(url, {
          auth: { token },
          transports: ['websocket'],
          reconnection: false,
          forceNew: true,
        });
        const events = [];
        socket.onAny((name, payload) => events.push({ name, payload }));
        socket.heard = wanted =>
          events
            .filter(({ name }) => name === wanted)
            .map(({ payload }) => payload);
        socket.once('connect', () => resolve(socket));
        socket.once('connect_error', reject);
      }),
  };
};
