import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { useEffect } from "react";
import { AppState } from "react-native";

import { refreshToday } from "@/lib/store/current";

/** Refreshes today, and with it the estimate, on resume and at each midnight. */
export function useDayChange(): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const refresh = (): void => {
      refreshToday();
      clearTimeout(timer);
      const now = new Date();
      timer = setTimeout(refresh, startOfDay(addDays(now, 1)).getTime() - now.getTime());
    };
    refresh();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && refresh());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
