export { NewOrder as default } from "@/features/orders/order-form";
