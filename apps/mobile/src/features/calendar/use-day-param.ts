import { type Day, isDay } from "@daybake/core/days";
import { useLocalSearchParams } from "expo-router";
import { useStore } from "@/features/stores/use-store";

/** The address's `date`, or today where it has none. */
export function useDayParam(): Day {
  const { date } = useLocalSearchParams();
  const { today } = useStore();
  return typeof date === "string" && isDay(date) ? date : today;
}
