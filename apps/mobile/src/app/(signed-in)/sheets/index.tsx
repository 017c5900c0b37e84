export { DaysAheadScreen as default } from "@/features/sheets/days-ahead-screen";
