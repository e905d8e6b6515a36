import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import nock from 'nock';
import { resetMemoryState, setPhoneOnline } from './phone';

configure({ asyncUtilTimeout: 10_000 });
nock.disableNetConnect();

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

// The http module is shared by the test files of a worker, and each file has its own nock.
afterAll(() => nock.restore());
