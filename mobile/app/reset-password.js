export { ResetPasswordScreen as default } from "@/screens/entry/reset-password-screen";
