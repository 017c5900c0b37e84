export { SwitchStoreScreen as default } from "@/features/stores/store-picker";
