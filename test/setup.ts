import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import nock from 'nock';
import { resetMemoryState, setPhoneOnline } from './phone';

configure({ asyncUtilTimeout: 10_000 });
nock.disableNetConnect();

// nock patches the http module, which the test files of a worker share, as soon as it is imported.
// A file that crashes at import runs no hook, so the patch is applied only between two hooks.
nock.restore();
beforeAll(() => nock.activate());
afterAll(() => nock.restore());

beforeEach(async () => {
  // Background sync updates the screen at any time, so tests wait with findBy instead of act.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  setPhoneOnline(true);
  resetMemoryState();
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  nock.cleanAll();
});
