export { EventForm as default } from "@/features/events/event-form";
