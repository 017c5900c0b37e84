export { AllStoresScreen as default } from "@/features/sheets/all-stores-screen";
