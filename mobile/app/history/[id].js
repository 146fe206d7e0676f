export { PastJobScreen as default } from "@/screens/history/past-job-screen";
