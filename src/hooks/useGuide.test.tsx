import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { buildScan, getDateDaysAgo } from '@test/factories';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { launchSession } from '@test/testSession';
import { getCachedScan } from '@/sync/cacheUpdates';
import { ActiveSessionContext } from './useActiveSession';
import { useChecklist } from './useGuide';

/** The server refuses every step completion with a 503, so each one stays unsynced. */
async function renderChecklist(firstStepOverrides = {}) {
  const scan = buildScan();
  Object.assign(scan.guide.steps[0], firstStepOverrides);
  const api = mockApi({ scans: [scan] });
  interceptApi()
    .persist()
    .patch(/steps$/)
    .reply(503, buildApiError('database_unavailable'));
  const session = await launchSession();
  await waitFor(() => expect(getCachedScan(session.queryClient, scan.id)).toBeDefined());

  const { result, rerender } = renderHook(() => useChecklist(scan.guide), {
    wrapper: ({ children }) => (
      <ActiveSessionContext value={session}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </ActiveSessionContext>
    ),
  });
  return { api, scan, queryClient: session.queryClient, result, rerender };
}

it('keeps an unsynced step completion when the scan is refetched', async () => {
  const { api, scan, queryClient, result, rerender } = await renderChecklist();
  result.current.updateStepCompletion(scan.guide.steps[0].id, true);

  api.scans = [{ ...scan, note: 'refetched', updatedAt: getDateDaysAgo(0) }];
  await queryClient.refetchQueries();
  rerender({});

  expect(result.current.steps[0].done).toBe(true);
});

it("reverts a step whose last change is ahead of this phone's clock", async () => {
  const { scan, result } = await renderChecklist({ done: true, updatedAt: getDateDaysAgo(-0.01) });

  result.current.updateStepCompletion(scan.guide.steps[0].id, false);

  await waitFor(() => expect(result.current.steps[0].done).toBe(false));
});
