import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';

import { clearQueryCache } from '@/api/cachePersistence';
import { logger } from '@/lib/logger';
import { setServices } from '@/services';
import { useAuthStore } from '@/store/authStore';
import { useConnectivityStore } from '@/store/connectivityStore';

import { fakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  setServices(createFakeServices());
  // Tests cause the failures that are logged as warnings.
  jest.spyOn(logger, 'warn').mockImplementation();
});

afterEach(async () => {
  cleanup();
  await clearQueryCache();
  await AsyncStorage.clear();
  fakeApi.reset();
  useAuthStore.setState(useAuthStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
});
