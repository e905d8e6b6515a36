import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createBike, deleteBike, updateBike } from '@/api/bikes';
import { removeUnsyncedChanges } from '@/stores/unsyncedChangesStore';
import {
  removeCachedScans,
  updateCachedList,
  updateCachedServiceRecords,
} from '@/sync/cacheUpdates';
import { createAccountQueries, queryKeys } from '@/sync/queries';
import { discardQueuedScans } from '@/sync/scanQueue';
import type { Bike, BikeInput } from '@/types/api';
import { ignoreNotFound } from '@/utils/errors';
import { useActiveSession } from './useActiveSession';
import { usePreferences } from './usePreferences';

export function useBikes(): UseQueryResult<Bike[]> {
  return useQuery(createAccountQueries(useActiveSession().http).bikes);
}

export function useBike(bikeId: string | undefined): Bike | undefined {
  return useBikes().data?.find(({ id }) => id === bikeId);
}

/** The bike that the rider selected, or the oldest one when that bike is gone. */
export function useActiveBike(): Bike | undefined {
  const [{ activeBikeId }] = usePreferences();
  const bikes = useBikes().data;
  return bikes?.find(({ id }) => id === activeBikeId) ?? bikes?.[0];
}

/** Creates one bike, which becomes the active one. Every retry has the same id, so it adds none. */
export function useCreateBike(): UseMutationResult<Bike, Error, BikeInput> {
  const { http, queryClient } = useActiveSession();
  const [, updatePreferences] = usePreferences();
  const [bikeId] = useState(randomUUID);

  return useMutation({
    mutationFn: (input) => createBike(http, { ...input, id: bikeId }),
    onSuccess: async (bike) => {
      await updateCachedList<Bike>(queryClient, queryKeys.bikes, (bikes) => [
        ...bikes.filter(({ id }) => id !== bike.id),
        bike,
      ]);
      updatePreferences({ activeBikeId: bike.id, isFirstRunComplete: true });
    },
    // The server may have created the bike although its response did not arrive.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.bikes }),
  });
}

export function useUpdateBike(bikeId: string): UseMutationResult<Bike, Error, BikeInput> {
  const { http, queryClient } = useActiveSession();
  return useMutation({
    mutationFn: (input) => updateBike(http, bikeId, input),
    onSuccess: async (updatedBike) => {
      await updateCachedList<Bike>(queryClient, queryKeys.bikes, (bikes) =>
        bikes.map((bike) => (bike.id === bikeId ? updatedBike : bike)),
      );
      // The server replaces the guides that no longer fit the bike's brakes, drive or motor.
      void queryClient.invalidateQueries({ queryKey: queryKeys.scanSummaries });
    },
  });
}

export function useDeleteBike(): UseMutationResult<void, Error, string> {
  const { http, queryClient, services } = useActiveSession();
  const [, updatePreferences] = usePreferences();
  return useMutation({
    mutationFn: (bikeId) => deleteBike(http, bikeId).catch(ignoreNotFound),
    onSuccess: async (_result, bikeId) => {
      // Deleting the last bike must not bring the first-run form back.
      updatePreferences({ isFirstRunComplete: true });
      await Promise.all([
        updateCachedList<Bike>(queryClient, queryKeys.bikes, (bikes) =>
          bikes.filter(({ id }) => id !== bikeId),
        ),
        removeCachedScans(queryClient, (scan) => scan.bikeId === bikeId),
        updateCachedServiceRecords(queryClient, (records) =>
          records.filter((record) => record.bikeId !== bikeId),
        ),
        discardQueuedScans(services.mediaStorage, (scan) => scan.bikeId === bikeId),
        removeUnsyncedChanges(
          (change) => change.type === 'create_service_record' && change.record.bikeId === bikeId,
        ),
      ]);
    },
  });
}
