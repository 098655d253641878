import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Storage } from "../storage";

export const storage: Storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  // A phone runs one copy of the app.
  exclusively: (_name, work) => work(),
  onExternalChange: () => () => undefined,
};
