export { SignUpScreen as default } from "@/screens/entry/sign-up-screen";
