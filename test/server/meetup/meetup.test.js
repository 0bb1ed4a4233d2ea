import { DAY, HOUR, MINUTE } from '@genchi/domain/time';
import { sendReminders } from '../../../server/features/meetup/reminders.js';
import { formChat } from '../../support/chat.js';
import { signUp, signUpOperator } from '../../support/people.js';
import { serverForFile } from '../../support/testServer.js';

const server = serverForFile();

const card = (person, group) => person.must.get(`/groups/${group.id}/meetup`);
const change = (person, group, part, body) =>
  person.put(`/groups/${group.id}/meetup/${part}`, body);
const lastLines = async (person, group, count) =>
  (await person.must.get(`/channels/${group.id}/messages`)).items
    .slice(0, count)
    .map(message => message.text);
const noticesOf = async (person, kind) =>
  (await person.must.get('/me/notices')).items.filter(
    notice => notice.kind === kind,
  );
const mailTo = (person, subject) =>
  server.mailbox
    .list(person.email)
    .filter(mail => mail.subject.includes(subject));
const beforeMeeting = (group, ms) =>
  server.moveClock(new Date(group.meetAt) - ms);

describe('the meetup card', () => {
  test('shows members how to spot each other, and nobody else', async () => {
    const { group, members } = await formChat(server, [{}, {}]);
    const stranger = await signUp(server);
    await change(members[1], group, 'spot-me', { spotMe: ' Red\ncap ' });

    expect(await card(members[0], group)).toMatchObject({
      meetSpot: 'Gate 2, by the clock',
      members: [
        { id: members[0].id, isStarter: true, spotMe: '' },
        { id: members[1].id, isStarter: false, spotMe: 'Red cap' },
      ],
    });
    const refusals = await Promise.all([
      change(members[1], group, 'spot-me', { spotMe: 'あ'.repeat(61) }),
      change(stranger, group, 'spot-me', { spotMe: 'Hello' }),
      stranger.get(`/groups/${group.id}/meetup`),
    ]);
    expect(refusals.map(({ code }) => code)).toEqual([
      'too_long',
      'not_found',
      'not_found',
    ]);
  });

  test('takes an arrival on the day only, and announces each once', async () => {
    const { group, members } = await formChat(server, [
      {},
      { nickname: 'Ren' },
      {},
    ]);
    const report = arrival => change(members[1], group, 'arrival', { arrival });
    expect((await report('arrived')).code).toBe('arrival_too_early');

    await beforeMeeting(group, HOUR);
    await report('late');
    await Promise.all([report('arrived'), report('arrived')]);

    expect((await card(members[0], group)).members[1].arrival).toBe('arrived');
    expect(await lastLines(members[0], group, 2)).toEqual([
      'Ren is here',
      'Ren is running late',
    ]);
  });

  test('lets the starter alone move the spot, and tells even a member who blocked them', async () => {
    const { group, members } = await formChat(server, [{}, {}]);
    const [starter, member] = members;
    const move = person =>
      change(person, group, 'spot', { meetSpot: 'Gate 9' });
    await member.must.post('/blocks', { blockedId: starter.id });
    expect((await move(member)).code).toBe('not_starter');
    await move(starter);
    await move(starter);
    await server.drainJobs();

    expect((await member.must.get(`/groups/${group.id}`)).meetSpot).toBe(
      'Gate 9',
    );
    expect(await lastLines(member, group, 1)).toEqual([
      'The meeting spot is now “Gate 9”',
    ]);
    expect(await noticesOf(member, 'spot_changed')).toHaveLength(1);
    expect(mailTo(member, 'The meeting spot has changed')).toHaveLength(1);

    await starter.must.post(`/groups/${group.id}/cancel`);
    expect((await move(starter)).code).toBe('chat_read_only');
  });
});

// These groups meet at 16:00, so 9:00 on the day before is 31 hours earlier.
describe('the reminder', () => {
  const reminders = async person =>
    (await noticesOf(person, 'meetup_reminder')).length;

  test('comes once, at 9:00 on the day before, by mail to those who want it', async () => {
    const { group, members } = await formChat(server);
    const unconfirmed = await formChat(server, [{}]);
    await members[1].must.patch('/me', {
      preferences: { reminderMail: false },
    });
    await beforeMeeting(group, 31 * HOUR + 5 * MINUTE);
    expect(await reminders(members[0])).toBe(0);

    server.clock.set(new Date(group.meetAt) - 31 * HOUR);
    await Promise.all([
      sendReminders(server.services),
      sendReminders(server.services),
    ]);
    await beforeMeeting(group, 2 * HOUR);

    expect(await Promise.all(members.map(reminders))).toEqual([1, 1, 1]);
    expect(members.map(member => mailTo(member, 'coming up').length)).toEqual([
      1, 0, 1,
    ]);
    expect(await reminders(unconfirmed.members[0])).toBe(0);
  });

  test('waits for the morning after downtime, and comes again if the event moves', async () => {
    const { event, group, members } = await formChat(server);
    await beforeMeeting(group, 17 * HOUR);
    expect(await reminders(members[0])).toBe(0);
    await beforeMeeting(group, 6 * HOUR);
    expect(await reminders(members[0])).toBe(1);
    await change(members[0], group, 'arrival', { arrival: 'arrived' });

    const operator = await signUpOperator(server);
    const postponed = instant =>
      new Date(new Date(instant).getTime() + 7 * DAY);
    await operator.must.patch(`/operator/events/${event.id}`, {
      startsAt: postponed(event.startsAt),
      endsAt: postponed(event.endsAt),
    });
    expect((await card(members[0], group)).members[0].arrival).toBeNull();
    await server.moveClock(postponed(group.meetAt) - DAY);
    expect(await reminders(members[0])).toBe(2);
  });
});

describe('the calendar entry', () => {
  const linkFor = async (person, group) =>
    (await person.must.post(`/groups/${group.id}/calendar-link`)).path;

  test('opens only by an unaltered link, for ten minutes, while its holder is a member', async () => {
    const { group, members } = await formChat(server, [{}, {}]);
    const [starters, leavers] = await Promise.all(
      members.map(member => linkFor(member, group)),
    );
    const status = async path => (await server.visitor.get(path)).status;
    await members[1].must.post(`/groups/${group.id}/leave`);

    expect(await status(starters)).toBe(200);
    expect(await status(leavers)).toBe(404);
    expect(await status(leavers.replace(members[1].id, members[0].id))).toBe(
      404,
    );
    await server.advanceClock(10 * MINUTE);
    expect(await status(starters)).toBe(404);
  });

  test('gives 16:00 on 8 August 2027 in Japan as 07:00 UTC', async () => {
    await server.moveClock('2027-08-04T12:00+09:00');
    const { group, members } = await formChat(server, [{}], {
      title: 'Comet; Live, 2027',
      startsAt: '2027-08-08T18:00+09:00',
    });
    const { headers, body } = await server.visitor.get(
      await linkFor(members[0], group),
    );

    expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    expect(body.split('\r\n')).toEqual(
      expect.arrayContaining([
        'DTSTART:20270808T070000Z',
        'DTEND:20270808T090000Z',
        'SUMMARY:Meetup: Comet\\; Live\\, 2027',
        'LOCATION:Harbour Arena',
      ]),
    );
  });
});
