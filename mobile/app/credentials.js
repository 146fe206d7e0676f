export { CredentialsScreen as default } from "@/screens/account/credentials-screen";
