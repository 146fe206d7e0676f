export { PrivacyScreen as default } from "@/screens/account/privacy-screen";
