import { useQuery } from '@tanstack/react-query';
import { useMe } from '../../../hooks/useMe';
import { cardQuery } from '../../../services/payments';

/** A query whose data is the saved card, `{ brand, last4 }`, or null. It works before sign-up ends. */
export const useCard = () =>
  useQuery({ ...cardQuery, initialData: useMe()?.card });
