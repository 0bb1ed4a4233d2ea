import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Refusal } from '@genchi/domain/errors';
import { HOUR } from '@genchi/domain/time';
import { readHistory } from '../../server/features/chat/history.js';
import { sendMessage } from '../../server/features/chat/send.js';
import {
  completeReservation,
  giveUpReservation,
  requestSeat,
} from '../../server/features/groups/joining.js';
import {
  cancelOwnGroup,
  leaveGroup,
} from '../../server/features/groups/leaving.js';
import { block, unblock } from '../../server/features/safety/blocks.js';
import { deleteAccount } from '../../server/features/deletion/deleteAccount.js';
import { TEST_CARDS } from '../stand-ins/testCards.js';
import {
  areBlocked,
  feeOnLeaving,
  groupOf,
  mayJoin,
  pick,
  seatsIn,
} from './expectations.js';

// A move takes the world and `{ state, isAlone, hasFault, who, which, how }`. The last three are random numbers.

const CARDS = Object.values(TEST_CARDS).filter(
  number => number !== TEST_CARDS.refusedWhenSaved,
);

export const orRefusal = promise =>
  promise.catch(error => {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return { refusal: error.code };
  });

const liveSeats = state =>
  state.seats.filter(seat => !groupOf(state, seat).closed_at);

const pickGroup = ({ state, which, how }) =>
  pick(
    state.groups.filter(group => !group.closed_at || how % 10 === 9),
    which,
  );

const ask = async (world, request) => {
  const result = await orRefusal(requestSeat(world.services, request));
  world.requests.push({ request, result });
  if (result.challenge) {
    world.challenges.push({ ...result.challenge, userId: request.userId });
  }
  return result;
};

const start = async (world, { state, who, which, how }) => {
  const coming = state.events.filter(
    event => !event.cancelled_at && event.starts_at > world.time + 3 * HOUR,
  );
  const event = coming[which % 2];
  const { id, startsAt = event.starts_at } =
    event ?? (await world.addEvent(pick([10, 40, 70, 120, 260], how)));
  const [part, hours] = pick(
    [
      ['before', -1],
      ['whole', -6],
      ['after', 3],
    ],
    how,
  );
  return ask(world, {
    purpose: 'start',
    userId: pick(world.people, who).id,
    eventId: id,
    key: randomUUID(),
    input: {
      part,
      meetAt: new Date(Number(startsAt) + hours * HOUR),
      meetSpot: 'Gate',
      capacity: 3 + (how % 4),
    },
  });
};

const join = async (world, move) => {
  const { state, isAlone, hasFault, who, how } = move;
  const group = pickGroup(move);
  if (!group) {
    return start(world, move);
  }
  const { id: userId, card } = pick(world.people, who);
  const isAllowed = mayJoin(state, userId, group, world.time);
  const key = how % 4 ? randomUUID() : undefined;
  const result = await ask(world, {
    purpose: 'join',
    userId,
    groupId: group.id,
    key,
  });

  if (isAlone && !seatsIn(state, group).some(seat => seat.user_id === userId)) {
    const isClear =
      !hasFault &&
      card === TEST_CARDS.works &&
      !state.reservations.some(
        held => held.user_id === userId || held.group_id === group.id,
      );
    assert.ok(isAllowed || !result.groupId, 'a forbidden join went through');
    assert.ok(
      !isAllowed || !isClear || result.groupId,
      `a good join got ${result.refusal}`,
    );
  }
  return result;
};

const repeat = async (world, { which }) => {
  const first = pick(world.requests.slice(-4), which);
  const again = first && (await ask(world, first.request));
  if (
    first?.request.key &&
    first.request.purpose === 'start' &&
    first.result.groupId
  ) {
    assert.equal(again.groupId, first.result.groupId);
  }
  return again;
};

const answerChallenge = async ({ challenges, provider, services }, { how }) => {
  const { userId, reservationId, actionToken } = challenges.pop() ?? {};
  if (!reservationId) {
    return null;
  }
  await provider.answerChallenge(actionToken, how % 5 !== 0);
  return how % 5 === 1
    ? giveUpReservation(services, userId, reservationId)
    : completeReservation(services, userId, reservationId);
};

const payAgain = (world, { state, which }) => {
  const seat = pick(
    state.seats.filter(each => each.payment_state === 'failed'),
    which,
  );
  return (
    seat &&
    ask(world, { purpose: 'pay', userId: seat.user_id, groupId: seat.group_id })
  );
};

const leave = async (world, { state, isAlone, which }) => {
  const seat = pick(liveSeats(state), which);
  if (seat) {
    const arrivedAt = world.clock.now();
    await leaveGroup(world.services, {
      userId: seat.user_id,
      groupId: seat.group_id,
      arrivedAt,
    });
    if (isAlone) {
      world.promises.set(
        seat.id,
        feeOnLeaving(groupOf(state, seat), seat, arrivedAt),
      );
    }
  }
};

const cancel = async (world, { state, isAlone, which }) => {
  const seat = pick(liveSeats(state), which);
  if (seat) {
    const group = groupOf(state, seat);
    const result = await orRefusal(
      cancelOwnGroup(world.services, {
        userId: seat.user_id,
        groupId: group.id,
      }),
    );
    const isAllowed =
      group.status === 'open' && group.starter_id === seat.user_id;
    assert.ok(!isAlone || isAllowed === !result?.refusal);
  }
};

const chat = async ({ services, people }, { state, isAlone, who, which }) => {
  const seat = pick(liveSeats(state), which);
  if (!seat) {
    return;
  }
  const channelId = seat.group_id;
  const input = { channelId, clientId: randomUUID(), text: 'Hello' };
  const sent = await sendMessage(services, seat.user_id, input);
  await sendMessage(services, seat.user_id, input);

  const { id } = pick(people, who);
  if (isAlone && state.activeIds.includes(id)) {
    const { items = [] } = await orRefusal(
      readHistory(services, { id, language: 'en' }, channelId, {
        after: sent.seq - 1,
      }),
    );
    const mayRead =
      seatsIn(state, { id: channelId }).some(each => each.user_id === id) &&
      !areBlocked(state, id, seat.user_id);
    assert.equal(
      items.map(message => message.id).join(),
      mayRead ? sent.id : '',
    );
  }
};

const deleteOwnAccount = async (world, { state, isAlone, who }) => {
  const { id } = pick(world.people, who);
  await deleteAccount(world.services, id);
  for (const seat of liveSeats(state)) {
    const group = groupOf(state, seat);
    if (isAlone && seat.user_id === id && group.meet_at > world.time) {
      world.promises.set(seat.id, feeOnLeaving(group, seat, world.time));
    }
  }
  world.people[who % world.people.length] = await world.addPerson();
};

const changeCard = (world, { who, how }) =>
  world.giveCard(
    pick(world.people, who),
    pick([TEST_CARDS.works, ...CARDS], how),
  );

const blockSomeone = ({ services, people }, { who, which }) =>
  block(services, pick(people, who).id, pick(people, which).id);

const unblockSomeone = ({ services }, { state, which }) => {
  const chosen = pick(state.blocks, which);
  return chosen && unblock(services, chosen.blocker_id, chosen.blocked_id);
};

/** Each with how often it is chosen. */
export const MEMBER_MOVES = [
  [join, 34],
  [start, 7],
  [leave, 7],
  [repeat, 5],
  [answerChallenge, 5],
  [changeCard, 4],
  [chat, 4],
  [payAgain, 3],
  [blockSomeone, 2],
  [cancel, 2],
  [unblockSomeone, 1],
  [deleteOwnAccount, 1],
];
