export { UnsentScreen as default } from "@/screens/unsent/unsent-screen";
