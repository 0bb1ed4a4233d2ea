import { usePagedList } from '../../../hooks/usePagedList.js';
import { fetchCases } from '../../../services/patrol.js';

export const useCases = () => usePagedList(['cases'], fetchCases);

/** The address of the case after this person's, going round to the top. With no other, the queue's. */
export const nextCasePath = (userId, queue = [], stillOpen = queue) => {
  const idsOf = cases => cases.map(({ person }) => person.id);
  const ahead = idsOf(queue).slice(0, idsOf(queue).indexOf(userId) + 1);
  const others = idsOf(stillOpen).filter(id => id !== userId);
  const nextId = others.find(id => !ahead.includes(id)) ?? others[0];
  return nextId ? `/queue/${nextId}` : '/queue';
};
