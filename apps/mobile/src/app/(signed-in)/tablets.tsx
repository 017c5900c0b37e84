export { TabletsScreen as default } from "@/features/tablets/tablets-screen";
