export { EditPerson as default } from "@/features/staff/person-form";
