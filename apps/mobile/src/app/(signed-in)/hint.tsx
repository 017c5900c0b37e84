export { HintForm as default } from "@/features/calendar/hint-form";
