export { TillScreen as default } from "@/features/sales/till-screen";
