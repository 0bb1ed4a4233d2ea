export const searchFor = (member, query) =>
  member.get(`/events?${new URLSearchParams(query)}`);

/** Every page of a search. */
export const eventsFound = async (member, query) => {
  const { items, nextCursor: cursor } = (await searchFor(member, query)).body;
  return cursor
    ? [...items, ...(await eventsFound(member, { ...query, cursor }))]
    : items;
};

export const titlesFound = async (member, query) =>
  (await eventsFound(member, query)).map(({ title }) => title);

/** A member's notices of one kind, oldest first, once every job has run. */
export const newsFor = async (server, member, kind) => {
  await server.drainJobs();
  const { items } = await member.must.get('/me/notices');
  return items.filter(notice => notice.kind === kind).reverse();
};
