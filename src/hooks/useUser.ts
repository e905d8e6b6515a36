import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createAccountQueries } from '@/sync/queries';
import type { User } from '@/types/api';
import { useActiveSession } from './useActiveSession';

export function useUser(): UseQueryResult<User> {
  return useQuery(createAccountQueries(useActiveSession().http).user);
}
