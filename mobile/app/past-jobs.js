import { HistoryScreen } from "@/screens/history/history-screen";

export default function PastJobs() {
  return <HistoryScreen back />;
}
