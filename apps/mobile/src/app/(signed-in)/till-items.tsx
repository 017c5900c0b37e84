export { TillItemsScreen as default } from "@/features/menu/till-items-screen";
