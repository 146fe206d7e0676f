export const bodies = () => ({ "POST /tracking/:token/side": { side: "westbound" } });
