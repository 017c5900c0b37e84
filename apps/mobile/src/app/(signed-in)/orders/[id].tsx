export { EditOrder as default } from "@/features/orders/order-form";
