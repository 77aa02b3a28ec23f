import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** An iPhone's keychain outlives the app. This mark does not, so a new install starts signed out. */
const markOf = (key: string): string => `in-keychain:${key}`;

async function removeItem(key: string): Promise<void> {
  await AsyncStorage.removeItem(markOf(key));
  await SecureStore.deleteItemAsync(key, OPTIONS);
}

export const secretStore = {
  async getItem(key: string): Promise<string | null> {
    if (await AsyncStorage.getItem(markOf(key))) return SecureStore.getItemAsync(key, OPTIONS);
    await removeItem(key);
    return null;
  },
  async setItem(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(markOf(key), "yes");
  },
  removeItem,
};
