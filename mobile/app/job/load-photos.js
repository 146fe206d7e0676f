export { LoadPhotosScreen as default } from "@/screens/job/load-photos-screen";
