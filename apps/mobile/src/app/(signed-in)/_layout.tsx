export { SignedInLayout as default } from "@/features/frame/signed-in-layout";

// A screen that is opened by its address has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };
