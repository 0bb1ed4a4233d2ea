import { useQuery } from '@tanstack/react-query';
import { fetchMember } from '../../../services/patrol.js';

export const useMember = userId =>
  useQuery({
    queryKey: ['members', userId],
    queryFn: () => fetchMember(userId),
  });
