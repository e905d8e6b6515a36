import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchUser } from '@/api/account';
import type { Entitlement, Plan } from '@/services/billing';
import { cacheUser } from '@/sync/cacheUpdates';
import { submitEntitlement } from '@/sync/subscription';
import { useActiveSession } from './useActiveSession';
import { useServices } from './useServices';

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

/** Takes the plan's id. Success means that the store charged the rider, not yet that Pro is on. */
export function usePurchasePlan(): UseMutationResult<Entitlement, Error, string> {
  const { billing } = useServices();
  return useMutation({ mutationFn: (planId) => billing.purchase(planId) });
}

/** Gives the store's receipt to the server, which switches Pro on. */
export function useSubmitEntitlement(): UseMutationResult<void, Error, Entitlement> {
  const activeSession = useActiveSession();
  return useMutation({
    mutationFn: (entitlement) => submitEntitlement(activeSession, entitlement),
  });
}

/** Resolves with whether the account is Pro. Either the store or the server may know the purchase. */
export function useRestorePurchase(): UseMutationResult<boolean, Error, void> {
  const activeSession = useActiveSession();
  const { http, queryClient, services } = activeSession;

  async function restoreFromStore(): Promise<void> {
    const entitlement = await services.billing.restore();
    if (entitlement) await submitEntitlement(activeSession, entitlement);
  }

  return useMutation({
    mutationFn: async () => {
      const [storeResult] = await Promise.allSettled([restoreFromStore()]);
      const user = await fetchUser(http);
      await cacheUser(queryClient, user);
      if (!user.isPro && storeResult.status === 'rejected') throw storeResult.reason;
      return user.isPro;
    },
  });
}
