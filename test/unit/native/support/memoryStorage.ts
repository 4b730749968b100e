import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { randomUUID } from 'node:crypto';

export function createMemoryStorage() {
  return createAsyncStorage(randomUUID());
}
