export { JobMapScreen as default } from "@/screens/job/job-map-screen";
