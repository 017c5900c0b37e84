export { EditEvent as default } from "@/features/events/event-form";
