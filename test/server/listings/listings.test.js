import { listEvent } from '../../support/events.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

test('an operator lists an event', async () => {
  expect(await listEvent(server, { keywords: [' ブルコメ '] })).toMatchObject({
    artistNames: ['Blue Comet'],
    keywords: ['ブルコメ'],
    cancelledAt: null,
  });
});
