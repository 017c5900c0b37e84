export { StanceScreen as default } from "@/features/scorecard/stance-screen";
