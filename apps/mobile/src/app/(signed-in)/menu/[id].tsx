export { EditProduct as default } from "@/features/menu/product-form";
