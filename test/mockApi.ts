import nock from 'nock';
import type { Bike, Scan, ServiceRecord, User } from '@/types/api';
import { toScanSummary } from '@/utils/scans';
import { sortNewestFirst } from '@/utils/sorting';
import { buildBike, buildUser } from './factories';
import { getIsPhoneOnline } from './phone';

export const API_URL = 'http://localhost:1';

export interface ApiState {
  user: User;
  bikes: Bike[];
  scans: Scan[];
  serviceRecords: ServiceRecord[];
  /** When set, every read is answered with this status. */
  failureStatus?: number;
}

/** A nock scope for a test's own expectations. It matches only while the phone is online. */
export function interceptApi() {
  return nock(API_URL, { conditionally: getIsPhoneOnline });
}

export function buildApiError(code: string) {
  return { code, message: `Request failed with ${code}` };
}

function getScanPage(scans: Scan[], uri: string) {
  const query = new URL(uri, API_URL).searchParams;
  const start = Number(query.get('cursor'));
  const end = start + Number(query.get('limit'));
  const items = sortNewestFirst(scans, (scan) => scan.createdAt).slice(start, end);
  return { items: items.map(toScanSummary), nextCursor: end < scans.length ? String(end) : null };
}

/** Answers the API's reads from the returned state, which a test may change at any time. */
export function mockApi(overrides: Partial<ApiState> = {}): ApiState {
  const state = {
    user: buildUser(),
    bikes: [buildBike()],
    scans: [],
    serviceRecords: [],
    ...overrides,
  };

  function mockRead(path: string | RegExp, getBody: (uri: string) => object | undefined) {
    interceptApi()
      .persist()
      .get(path)
      .query(true)
      .reply((uri) => {
        if (state.failureStatus) return [state.failureStatus, buildApiError('internal_error')];
        const body = getBody(uri);
        return body ? [200, body] : [404, buildApiError('not_found')];
      });
  }

  mockRead('/me', () => state.user);
  mockRead('/bikes', () => state.bikes);
  mockRead('/service-records', () => state.serviceRecords);
  mockRead('/scans', (uri) => getScanPage(state.scans, uri));
  mockRead(/^\/scans\/[\w-]+$/, (uri) => state.scans.find(({ id }) => uri.endsWith(id)));
  return state;
}
