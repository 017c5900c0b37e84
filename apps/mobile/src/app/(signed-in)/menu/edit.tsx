export { EditManyScreen as default } from "@/features/menu/edit-many-screen";
