import "virtual:tokens.css";
import "@/styles/base.css";

import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";

export function mountPage(page, queryClient = new QueryClient()) {
  createRoot(document.getElementById("root")).render(
    <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>,
  );
}
