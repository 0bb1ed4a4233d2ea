import { startStandInServer } from '../../../dev/standInServer.js';

// A server whose card processor lives in the parent process, and so carries on when this one is killed.

const calls = [];

const askParent = (name, args) =>
  new Promise((resolve, reject) => {
    process.send({ id: calls.length, name, args });
    calls.push({ resolve, reject });
  });

process.on('message', ({ id, result, error }) =>
  error ? calls[id].reject(error) : calls[id].resolve(result),
);
process.once('disconnect', () => process.exit(1));

const forwarded = payments => ({
  ...Object.fromEntries(
    Object.entries(payments).map(([name, value]) => [
      name,
      typeof value === 'function' ? (...args) => askParent(name, args) : value,
    ]),
  ),
  async *listIntents(...args) {
    yield* await askParent('listIntents', args);
  },
});

const { url } = await startStandInServer({
  ...JSON.parse(process.argv[2]),
  wrapPayments: forwarded,
});
process.send({ url });
