export { ScorecardScreen as default } from "@/features/scorecard/scorecard-screen";
