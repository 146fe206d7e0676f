import { EarningsScreen } from "@/screens/earnings/earnings-screen";

export default function PastEarnings() {
  return <EarningsScreen back />;
}
