/** Runs `work` with a context whose `db` is one transaction. `outside` is the context without it. */
export const transact = (ctx, work) =>
  ctx.db.transaction((db) => work({ ...ctx, db, outside: ctx.outside ?? ctx }));

/** The same, while no one else changes these members. */
export const withMembersLocked = (ctx, ids, work) =>
  transact(ctx, async (ctx) => {
    await ctx.db.lock(...ids);
    return work(ctx);
  });
