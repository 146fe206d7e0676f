export { DocumentsScreen as default } from "@/screens/verification/documents-screen";
