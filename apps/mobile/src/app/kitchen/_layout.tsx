export { KitchenLayout as default } from "@/features/kitchen/kitchen-layout";

// A screen that is opened by its address has the sheet behind it.
export const unstable_settings = { anchor: "index" };
