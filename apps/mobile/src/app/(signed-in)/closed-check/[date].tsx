export { ClosedCheckScreen as default } from "@/features/calendar/closed-check-screen";
