export { SignInScreen as default } from "@/screens/entry/sign-in-screen";
