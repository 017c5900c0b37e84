export { DayScreen as default } from "@/features/calendar/day-screen";
