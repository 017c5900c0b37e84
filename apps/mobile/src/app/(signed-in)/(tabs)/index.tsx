export { TodayScreen as default } from "@/features/sheets/today-screen";
