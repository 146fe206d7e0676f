export { ReportProblemScreen as default } from "@/screens/job/report-problem-screen";
