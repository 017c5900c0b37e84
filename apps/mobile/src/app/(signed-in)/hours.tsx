export { HoursScreen as default } from "@/features/calendar/hours-screen";
