import { formGroup } from '../support/groups.js';
import { say } from '../support/safety.js';
import { serverForFile } from '../support/testServer.js';

const server = serverForFile();

test("a chat's preview names who wrote last", async () => {
  const {
    group,
    members: [writer, reader],
  } = await formGroup(server);
  await say(writer, group, 'See you there');
  const { nickname } = await writer.must.get('/me');
  const { items } = await reader.must.get('/me/channels');
  expect(items[0].lastMessage.person).toMatchObject({
    id: writer.id,
    nickname,
  });
});

test("a block hides the starter's note inside a shared group", async () => {
  const note = 'First time here';
  const {
    group,
    members: [starter, blocker, other],
  } = await formGroup(server, { note });
  await blocker.must.post('/blocks', { blockedId: starter.id });
  const noteFor = async member =>
    (await member.must.get(`/groups/${group.id}`)).note;
  expect(await Promise.all([blocker, other].map(noteFor))).toEqual(['', note]);
});
