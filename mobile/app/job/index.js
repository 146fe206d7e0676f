export { ActiveJobScreen as default } from "@/screens/job/active-job-screen";
