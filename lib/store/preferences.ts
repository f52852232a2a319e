import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type ThemeChoice = "system" | "light" | "dark";

/** Stored in the clear, so nothing about the user's money belongs here. */
interface Preferences {
  theme: ThemeChoice;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: "system" }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
