export { PlainStack as default } from "@/features/frame/plain-stack";
