export { PhotoForm as default } from "@/features/photos/photo-form";
