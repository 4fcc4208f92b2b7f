import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'neckline.';

export function readStored(key: string): Promise<string | null> {
  return AsyncStorage.getItem(PREFIX + key);
}

export function writeStored(key: string, text: string): Promise<void> {
  return AsyncStorage.setItem(PREFIX + key, text);
}

export async function storedKeys(startingWith: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX + startingWith)).map((key) => key.slice(PREFIX.length));
}

export async function removeStored(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => PREFIX + key));
}
