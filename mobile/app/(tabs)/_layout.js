export { TabsLayout as default } from "@/screens/navigation/tabs-layout";
