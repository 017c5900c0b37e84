export { ProductForm as default } from "@/features/menu/product-form";
