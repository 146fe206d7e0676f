import { readDesk, writeDesk } from "./desk-api";

export function quotesQuery(filters) {
  return { queryKey: ["quotes", filters], queryFn: () => readDesk("/quotes", filters) };
}

export function acceptQuote(id) {
  return writeDesk(`/quotes/${id}/accept`);
}

export function declineQuote(id) {
  return writeDesk(`/quotes/${id}/decline`);
}
