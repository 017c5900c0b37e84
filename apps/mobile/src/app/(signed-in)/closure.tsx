export { ClosureForm as default } from "@/features/calendar/closure-form";
