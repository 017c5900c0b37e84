export { DraftScreen as default } from "@/features/sheets/draft-screen";
