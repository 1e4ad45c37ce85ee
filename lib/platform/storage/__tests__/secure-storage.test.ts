import AsyncStorage from '@react-native-async-storage/async-storage';

import { readSecret, writeSecret } from '@/lib/platform/storage/secure-storage';

it('ignores a secret that an earlier installation left in the keychain', async () => {
  await writeSecret('session', 'token');

  await AsyncStorage.clear();

  expect(await readSecret('session')).toBeNull();
});
