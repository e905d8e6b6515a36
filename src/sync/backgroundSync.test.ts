import { focusManager, timeoutManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createMockBilling, ENTITLEMENT } from '@test/billing';
import { buildUser } from '@test/factories';
import { interceptApi, mockApi } from '@test/mockApi';
import { launchSession, waitUntilFetched } from '@test/testSession';
import { queryKeys } from './queries';

it('repeats a launch request that failed', async () => {
  const setIntervalSpy = jest.spyOn(timeoutManager, 'setInterval');
  const api = mockApi({ failureStatus: 503 });
  const session = await launchSession();
  await waitUntilFetched(session);

  api.failureStatus = undefined;
  setIntervalSpy.mock.calls.forEach(([onInterval]) => onInterval());

  await waitFor(() => expect(session.queryClient.getQueryData(queryKeys.bikes)).toEqual(api.bikes));
});

it('submits a renewal when the app returns to the foreground', async () => {
  mockApi();
  const billing = createMockBilling();
  await waitUntilFetched(await launchSession({ services: { billing } }));
  billing.getEntitlement.mockResolvedValue(ENTITLEMENT);
  const submission = interceptApi()
    .post('/subscription', ENTITLEMENT)
    .reply(200, buildUser({ isPro: true }));

  focusManager.setFocused(false);
  focusManager.setFocused(true);

  await waitFor(() => expect(submission.isDone()).toBe(true));
});
