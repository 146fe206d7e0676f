export { QuotesScreen as default } from "@/screens/quotes/quotes-screen";
