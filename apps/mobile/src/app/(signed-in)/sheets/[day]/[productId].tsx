export { WhyScreen as default } from "@/features/sheets/why-screen";
