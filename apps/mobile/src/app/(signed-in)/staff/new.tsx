export { PersonForm as default } from "@/features/staff/person-form";
