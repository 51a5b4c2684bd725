import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../deviceServices';

// A named database, unlike the default export, runs `setMany` in a transaction.
export const asyncStorageStore: KeyValueStore = createAsyncStorage('tributary');
