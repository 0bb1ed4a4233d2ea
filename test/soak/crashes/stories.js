import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from '../../stand-ins/testCards.js';
import { listEvent } from '../../support/events.js';
import { eventually } from '../../support/eventually.js';
import { groupInput } from '../../support/groups.js';
import { addCard, signUp, signUpOperator } from '../../support/people.js';

const PATIENCE_MS = 90_000;

const persist = attempt => eventually(attempt, PATIENCE_MS);

/**
 * What members and an operator do while servers die under them. `site.url` is any live server's.
 * `seats` gathers every join that a server acknowledged.
 */
export const prepareStories = async site => {
  const operator = await signUpOperator(site);
  const seats = [];

  /** Repeats a request under one key until a server gives a verdict, as the app does. */
  const send = (person, method, path, body) => {
    const headers = { 'idempotency-key': randomUUID() };
    return persist(async () => {
      const reply = await person.via(site.url)[method](path, body, headers);
      if (reply.status >= 500) {
        throw new Error(`${method} ${path} gave ${reply.code}`);
      }
      return reply;
    });
  };

  const takeSeat = async (member, path, input) => {
    const { status, body, code } = await send(member, 'post', path, input);
    if (status === 202) {
      await site.provider.answerChallenge(body.actionToken, true);
      return takeSeat(member, `/reservations/${body.reservationId}/complete`);
    }
    if (code) {
      throw new Error(`${path} was refused with ${code}`);
    }
    seats.push({ userId: member.id, groupId: body.id });
    return body;
  };

  const newMember = card => persist(() => signUp({ ...site }, { card }));

  const gather = async (size, lastCard) => {
    const [event, ...members] = await Promise.all([
      persist(() => listEvent({ ...site })),
      ...Array.from({ length: size - 1 }, () => newMember()),
      newMember(lastCard),
    ]);
    const [starter, ...joiners] = members;
    const { id } = await takeSeat(starter, '/groups', groupInput(event));
    const path = `/groups/${id}`;
    await Promise.all(joiners.map(each => takeSeat(each, `${path}/join`)));
    return { event, path, starter, joiner: joiners[0] };
  };

  const stories = [
    async function leaveConfirmedGroup() {
      const { path, joiner } = await gather(4, TEST_CARDS.asksFor3DSecure);
      await send(joiner, 'post', `${path}/leave`);
    },
    async function cancelOpenGroup() {
      const { path, starter } = await gather(2);
      await send(starter, 'post', `${path}/cancel`);
    },
    async function cancelEvent() {
      const { event } = await gather(3, TEST_CARDS.refundIsSlow);
      await send(operator, 'post', `/operator/events/${event.id}/cancel`, {
        note: 'Typhoon',
      });
    },
    async function replaceCardAndDeleteAccount() {
      const { starter, joiner } = await gather(3);
      await persist(() => addCard(site, starter.via(site.url)));
      await send(joiner, 'delete', '/me');
    },
    async function joinWithoutRetrying() {
      const [{ path }, ...latecomers] = await Promise.all([
        gather(2),
        newMember(),
        newMember(TEST_CARDS.declinesAtJoin),
      ]);
      await Promise.allSettled(
        latecomers.map(async each => each.via(site.url).post(`${path}/join`)),
      );
    },
  ];

  return { stories, seats };
};
