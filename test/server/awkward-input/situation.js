import { japanDay } from '@genchi/domain/time';
import { formGroup, groupInput, paymentsOf } from '../../support/groups.js';
import { newEmail, signUp } from '../../support/people.js';

const SENT_BY_OUTSIDER = ['POST /groups', 'POST /groups/:id/join'];

/**
 * A group with a reported message, and a request to each route that would succeed in it.
 * An awkward value put into such a request gets past the first checks, into the code behind them.
 */
export const arrangeSituation = async (server, operator) => {
  const [{ event, group, members }, outsider] = await Promise.all([
    formGroup(server),
    signUp(server),
  ]);
  const [starter, reported] = members;
  const socket = await reported.connect();
  const { message } = await socket.emitWithAck('message', {
    channelId: group.id,
    text: 'Hello',
  });
  socket.close();
  const complaint = {
    targetUserId: reported.id,
    groupId: group.id,
    messageId: message.id,
    reason: 'other',
  };
  const report = await members[2].must.post('/reports', complaint);
  const [payment] = await paymentsOf(starter);

  const ids = {
    events: event.id,
    groups: group.id,
    channels: group.id,
    calendar: group.id,
    users: reported.id,
    blocks: reported.id,
    reports: report.id,
    payments: payment.id,
    'refused-words': '1',
  };
  const values = {
    ...starter.user,
    ...event,
    ...groupInput(event),
    ...complaint,
    id: undefined,
    code: '123456',
    agreedToRules: true,
    note: 'A note',
    name: 'Blue Comet',
    word: 'qqqq',
    q: 'blue',
    day: japanDay(event.startsAt),
    dates: [{ startsAt: event.endsAt }],
    blockedId: reported.id,
    channelId: group.id,
    text: 'Hello',
    seq: 1,
    user: starter.id,
    expires: Date.parse(event.endsAt),
    signature: 'x',
  };

  return {
    member: starter,
    callerOf: ({ method, url, access }) => {
      if (access === 'operator') {
        return operator;
      }
      return SENT_BY_OUTSIDER.includes(`${method} ${url}`) ? outsider : starter;
    },
    plausible: ({ part, name }, url = '') => {
      if (part === 'params' && name === 'id') {
        return ids[url.match(/([\w-]+)\/:id/)[1]] ?? group.id;
      }
      return name === 'email' ? newEmail() : values[name];
    },
  };
};
