import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, and never restored from a backup onto another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so this marks the secrets of this installation. */
const getMarkerKey = (key: string) => `secret-markers/${key}`;

export async function readSecret(key: string): Promise<string | null> {
  return (await AsyncStorage.getItem(getMarkerKey(key))) ? SecureStore.getItemAsync(key, OPTIONS) : null;
}

export async function writeSecret(key: string, value: string): Promise<void> {
  await SecureStore.setItemAsync(key, value, OPTIONS);
  await AsyncStorage.setItem(getMarkerKey(key), 'true');
}

export function deleteSecret(key: string): Promise<void> {
  return SecureStore.deleteItemAsync(key, OPTIONS);
}

/** Never calls its listener, because no other process on a phone can delete the app's secrets. */
export function subscribeToSecretDeletion(_key: string, _listener: () => void): () => void {
  return () => {};
}
