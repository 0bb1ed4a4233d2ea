import { formGroup, paymentsOf } from '../../support/groups.js';
import { signIn, signUp, signUpOperator } from '../../support/people.js';
import { addPhoto, block, decide, report, say } from '../../support/safety.js';

/** One confirmed group, and a person in each role towards it. Its starter has blocked `blocked`. */
export const buildWorld = async server => {
  const { event, group, members } = await formGroup(server, { size: 2 });
  const [starter] = members;
  const bornIn = year => ({ birthDate: `${year}-03-04` });
  const [
    stranger,
    member,
    formerMember,
    blocked,
    suspended,
    operator,
    notSignedUp,
  ] = await Promise.all([
    ...[1981, 1982, 1983, 1984, 1985].map(year => signUp(server, bornIn(year))),
    signUpOperator(server, bornIn(1986)),
    signIn(server),
  ]);
  const cast = {
    signedOut: server.visitor,
    notSignedUp,
    stranger,
    member,
    formerMember,
    blocked,
    suspended,
    operator,
  };

  for (const joiner of [member, formerMember, suspended]) {
    await joiner.must.post(`/groups/${group.id}/join`);
  }
  await formerMember.must.post(`/groups/${group.id}/leave`);
  await decide(operator, 'suspend', suspended);
  await block(starter, blocked);
  const message = await say(starter, group, 'For members only');

  return {
    cast,
    everyone: [...members, ...Object.values(cast)],
    event,
    group,
    message,
    starter: await addPhoto(starter),
    report: await report(member, starter, { messageId: message.id }),
    payment: (await paymentsOf(starter))[0],
    calendarLink: await member.must.post(`/groups/${group.id}/calendar-link`),
    listingRequest: await member.must.post('/listing-requests', {
      title: 'A small show',
    }),
    reservation: await server.db.one(
      'SELECT id FROM reservations WHERE user_id = $1',
      [member.id],
    ),
  };
};

/** A route's address, aimed at the world's group, its starter and what belongs to them. */
export const addressIn = (world, url) => {
  const named = {
    events: world.event,
    groups: world.group,
    channels: world.group,
    users: world.starter,
    blocks: world.starter,
    messages: world.message,
    reports: world.report,
    payments: world.payment,
    reservations: world.reservation,
    'listing-requests': world.listingRequest,
    'refused-words': { id: 1 },
  };
  const whole = {
    '/avatars/:id': world.starter.avatarUrl,
    '/calendar/:id': world.calendarLink.path,
  };
  return (
    whole[url] ??
    url.replace(/([\w-]+)\/:\w+/g, (_, kind) => `${kind}/${named[kind]?.id}`)
  );
};

/** Enough of a body or payload to get past its schema, and on to the check of who is asking. */
export const inputIn = (world, schema) => {
  const samples = {
    channelId: world.group.id,
    groupId: world.group.id,
    targetUserId: world.starter.id,
    reason: 'other',
    text: 'Hello',
    seq: 1,
    spotMe: 'Red towel',
    arrival: 'late',
    meetSpot: 'North gate',
  };
  return (
    schema &&
    Object.fromEntries(
      Object.entries(samples).filter(
        ([name]) => name in (schema.properties ?? {}),
      ),
    )
  );
};
