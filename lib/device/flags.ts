import AsyncStorage from "@react-native-async-storage/async-storage";

/** Removes everything kept outside the database. `clear` is not used, since on iOS it fails when there is nothing. */
export async function clearFlags(): Promise<void> {
  await Promise.all((await AsyncStorage.getAllKeys()).map((key) => AsyncStorage.removeItem(key)));
}
