export { NotFoundScreen as default } from "@/screens/navigation/not-found-screen";
