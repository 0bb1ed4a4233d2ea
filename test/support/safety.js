import sharp from 'sharp';
import { enter } from './chat.js';
import { signUp } from './people.js';

/** Members who need no card. Each test card has one fingerprint, so saving one could flag them. */
export const signUpSeveral = (server, count, profile) =>
  Promise.all(
    Array.from({ length: count }, () =>
      signUp(server, { card: null, ...profile }),
    ),
  );

/** Says one thing in a group's chat, and gives the stored message. */
export const say = async (member, group, text) => {
  const socket = await enter(member, group.id);
  await socket.say(text);
  socket.close();
  const { items } = await member.must.get(`/channels/${group.id}/messages`);
  return items.find(message => message.text === text);
};

export const reportBody = (target, overrides) => ({
  targetUserId: target.id,
  reason: 'harassment',
  details: '',
  ...overrides,
});

export const report = (reporter, target, overrides) =>
  reporter.must.post('/reports', reportBody(target, overrides));

export const block = (blocker, blocked) =>
  blocker.must.post('/blocks', { blockedId: blocked.id });

export const decide = (operator, action, member, note = 'Against the rules.') =>
  operator.must.post(`/operator/users/${member.id}/${action}`, { note });

export const noticeKindsOf = async member =>
  (await member.must.get('/me/notices')).items.map(notice => notice.kind);

export const addPhoto = async member => {
  const photo = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  const form = new FormData();
  form.append('file', new Blob([photo]), 'me.png');
  return member.must.put('/me/avatar', form);
};

/** Every item of a paged list. */
export const readAll = async (person, path, query = {}) => {
  const { items, nextCursor } = await person.must.get(
    `${path}?${new URLSearchParams(query)}`,
  );
  return nextCursor
    ? [
        ...items,
        ...(await readAll(person, path, { ...query, cursor: nextCursor })),
      ]
    : items;
};
