export { CountScreen as default } from "@/features/kitchen/count-screen";
