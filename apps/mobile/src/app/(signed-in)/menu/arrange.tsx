export { ArrangeScreen as default } from "@/features/menu/arrange-screen";
