export { WeekScreen as default } from "@/features/insights/week-screen";
