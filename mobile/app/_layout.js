export { CrashScreen as ErrorBoundary } from "@/screens/navigation/crash-screen";
export { RootLayout as default } from "@/screens/navigation/root-layout";

// A screen opened by its address has Home behind it.
export const unstable_settings = { anchor: "(tabs)" };
