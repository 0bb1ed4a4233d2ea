import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { accountQuery } from '../services/account';

/** The signed-in member, or null before sign-up ends. The root navigator does the fetching. */
export const useMe = () =>
  useQuery({
    ...accountQuery,
    enabled: false,
    // A screen on its way out after sign-out still has a member to draw.
    placeholderData: keepPreviousData,
  }).data;
