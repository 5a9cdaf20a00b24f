import AsyncStorage from '@react-native-async-storage/async-storage';

export const readPreference = (key: string): Promise<string | null> => AsyncStorage.getItem(key);

export const writePreference = (key: string, value: string): Promise<void> =>
  AsyncStorage.setItem(key, value);
