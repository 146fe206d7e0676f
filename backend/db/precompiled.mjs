/**
 * For the hottest queries, where building the SQL costs more than running it. `build(db)` is compiled once,
 * with any stand-in values; each call gives all the real ones, in the order that the SQL uses them.
 */
export function precompiled(build) {
  const compiledFor = new WeakMap();
  return async (db, ...parameters) => {
    // A database's transactions share its adapter.
    const { adapter } = db.getExecutor();
    if (!compiledFor.has(adapter)) compiledFor.set(adapter, build(db).compile());
    return (await db.executeQuery({ ...compiledFor.get(adapter), parameters })).rows;
  };
}
