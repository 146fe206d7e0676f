export { QuoteFormScreen as default } from "@/screens/quotes/quote-form-screen";
