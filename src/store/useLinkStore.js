import { create } from 'zustand';
import { eventQuery } from '../services/events';
import { groupQuery } from '../services/groups';

const LINK = /\/(events|groups)\/([\w-]+)\/?(?:[?#]|$)/;

const DESTINATIONS = {
  events: eventId => ({
    name: 'EventDetail',
    params: { eventId },
    query: eventQuery(eventId),
  }),
  groups: groupId => ({
    name: 'GroupDetail',
    params: { groupId },
    query: groupQuery(groupId),
  }),
};

/** The screen that the last link leads to, and what it reads. It waits here through sign-in and sign-up. */
export const useLinkStore = create(() => ({ destination: null }));

export const receiveLink = url => {
  const [, kind, id] = url?.match(LINK) ?? [];
  if (kind) {
    useLinkStore.setState({ destination: DESTINATIONS[kind](id) });
  }
};
