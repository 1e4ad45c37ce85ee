import { randomUUID } from 'expo-crypto';

/** Returns a random version 4 UUID. */
export function createId(): string {
  return randomUUID();
}
