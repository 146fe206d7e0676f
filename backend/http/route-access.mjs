// A route's options: who may call it (see auth/guard.mjs), and its zod schemas.
const openTo = (access) => (schema) => ({ config: { access }, schema });

export const forAnyone = openTo("public");
/** In any account status. */
export const forOperator = openTo("operator");
export const forApproved = openTo("approved");
export const forStaff = openTo("staff");
export const forOperatorOrStaff = openTo("operatorOrStaff");
