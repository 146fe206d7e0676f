export { VerificationScreen as default } from "@/screens/verification/verification-screen";
