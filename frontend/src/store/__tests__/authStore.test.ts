import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildUser } from '@test/fixtures/users';
import { signInAs } from '@test/session';

import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services';

import { endSession, restoreSession, setCurrentUser, useAuthStore } from '../authStore';

describe('the auth store', () => {
  beforeEach(() => jest.useFakeTimers());

  it('ignores a token that outlived an uninstall', async () => {
    await getServices().tokenStorage.writeToken('old-token');

    await restoreSession();

    expect(useAuthStore.getState()).toMatchObject({ isRestored: true, session: null });
  });

  it('ignores a profile that belongs to another account', async () => {
    await signInAs(buildUser({ id: 'kabir' }));

    await setCurrentUser(buildUser({ id: 'asha' }));

    expect(useAuthStore.getState().session?.user.id).toBe('kabir');
  });

  it('erases cached responses when the session ends', async () => {
    await signInAs(buildUser());
    queryClient.setQueryData(['home'], 'cached');

    await endSession();

    expect(queryClient.getQueryData(['home'])).toBeUndefined();
  });

  it('keeps other stored data when the session ends', async () => {
    await signInAs(buildUser());
    await AsyncStorage.setItem('unsentAnswers', '[1]');

    await endSession();

    expect(await AsyncStorage.getAllKeys()).toEqual(['unsentAnswers']);
  });
});
