export { PlainStack as default } from "@/features/frame/plain-stack";

export const unstable_settings = { anchor: "sign-in" };
