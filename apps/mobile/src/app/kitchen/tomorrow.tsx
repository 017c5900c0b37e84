export { TomorrowScreen as default } from "@/features/kitchen/tomorrow-screen";
