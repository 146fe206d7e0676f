export { DeliverScreen as default } from "@/screens/job/deliver-screen";
