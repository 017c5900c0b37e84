export { SheetScreen as default } from "@/features/kitchen/sheet-screen";
