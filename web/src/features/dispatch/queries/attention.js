import { readDesk } from "./desk-api";

export const attentionQuery = { queryKey: ["attention"], queryFn: () => readDesk("/attention") };
