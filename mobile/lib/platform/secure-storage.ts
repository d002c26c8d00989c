import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The keychain or keystore on a phone. A browser has neither, so the web build uses its origin's storage. */
export const secureStorage: SecureStorage =
  Platform.OS === 'web'
    ? AsyncStorage
    : {
        getItem: SecureStore.getItemAsync,
        // iOS can launch the app while the phone is locked, and a backup must not carry the token to another phone.
        setItem: (key, value) =>
          SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
        removeItem: SecureStore.deleteItemAsync,
      };
