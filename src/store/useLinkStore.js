import { create } from 'zustand';

const LINK = /\/(events|groups)\/([\w-]+)\/?(?:[?#]|$)/;

const DESTINATIONS = {
  events: eventId => ({ name: 'EventDetail', params: { eventId } }),
  groups: groupId => ({ name: 'GroupDetail', params: { groupId } }),
};

/** Where the last link leads. It waits here through sign-in and sign-up. */
export const useLinkStore = create(() => ({ destination: null }));

export const receiveLink = url => {
  const [, kind, id] = url?.match(LINK) ?? [];
  if (kind) {
    useLinkStore.setState({ destination: DESTINATIONS[kind](id) });
  }
};
