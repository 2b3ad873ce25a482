import { CamelCasePlugin, Kysely, sql } from 'kysely';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 4;

/** SQL text is in snake_case already, and copying its tree for each query costs more than some queries. */
class Naming extends CamelCasePlugin {
  transformQuery(query) {
    return query.node.kind === 'RawNode' ? query.node : super.transformQuery(query);
  }
}

const naming = new Naming();

/** What models run SQL on. Columns are snake_case in SQL text and camelCase everywhere else. */
class Handle {
  constructor(kysely, engine, committed = null) {
    this.kysely = kysely;
    this.engine = engine;
    this.committed = committed;
  }

  get inTransaction() {
    return this.committed !== null;
  }

  async all(strings, ...values) {
    return (await sql(strings, ...values).execute(this.kysely)).rows;
  }

  async one(strings, ...values) {
    return (await this.all(strings, ...values))[0];
  }

  /** Gives the number of rows changed. */
  async run(strings, ...values) {
    return Number((await sql(strings, ...values).execute(this.kysely)).numAffectedRows);
  }

  /** For a statement whose answer nobody needs. In a transaction, the next one need not wait for it. */
  async send([first, ...rest], ...values) {
    await this.all([this.inTransaction ? `/* unread */ ${first}` : first, ...rest], ...values);
  }

  /** The right-hand side of a test against a list: `id ${db.among(ids)}`. */
  among(values) {
    return this.engine.among(values);
  }

  /** `rows` as a table to select from, in one statement however many. `types` has each column's SQL type. */
  given(types, rows) {
    const columns = Object.entries(types).map(([key, type]) => ({
      name: naming.snakeCase(key),
      type,
      values: rows.map((row) => row[key]),
    }));
    return this.engine.given(columns);
  }

  async insert(table, rows) {
    await this.kysely.insertInto(table).values(rows).execute();
  }

  /** Gives false, and changes nothing, where the row is already there. */
  async insertNew(table, row) {
    const { numInsertedOrUpdatedRows } = await this.kysely
      .insertInto(table)
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    return numInsertedOrUpdatedRows > 0n;
  }

  async upsert(table, key, changes) {
    await this.kysely
      .insertInto(table)
      .values({ ...key, ...changes })
      .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet(changes))
      .execute();
  }

  /** Gives whether any row matched. */
  async update(table, match, changes) {
    const { numUpdatedRows } = await this.kysely
      .updateTable(table)
      .set(changes)
      .where((where) => where.and(match))
      .executeTakeFirst();
    return numUpdatedRows > 0n;
  }

  /** Holds the names until the transaction ends. Reads made afterwards see earlier holders' work. */
  async lock(...names) {
    for (const name of names.sort()) await this.engine.lock(this, name);
  }

  /** Runs `action` once the transaction is on disk, or at once outside a transaction. */
  afterCommit(action) {
    if (this.inTransaction) this.committed.push(action);
    else action();
  }

  /** Joins the transaction under way, if any. `work` may run again, so its effects use `afterCommit`. */
  async transaction(work, tries = DEADLOCK_TRIES) {
    if (this.inTransaction) return work(this);
    const committed = [];
    let result;
    try {
      result = await this.kysely
        .transaction()
        .execute((kysely) => work(new Handle(kysely, this.engine, committed)));
    } catch (error) {
      if (error.code === DEADLOCK && tries > 1) return this.transaction(work, tries - 1);
      throw error;
    }
    for (const action of committed) action();
    return result;
  }

  /** Drops the copies of deleted rows that the engine's files still hold. Not for a transaction. */
  scrub() {
    return this.engine.scrub(this.kysely);
  }

  close() {
    return this.kysely.destroy();
  }
}

export async function openDatabase({ databaseUrl, sqliteFile }) {
  if (databaseUrl) await (await import('./postgresChecks.js')).checkConnection(databaseUrl);
  const engine = databaseUrl
    ? (await import('./postgres.js')).postgresEngine(databaseUrl)
    : await (await import('./sqlite.js')).sqliteEngine(sqliteFile);
  return new Handle(new Kysely({ dialect: engine.dialect, plugins: [naming] }), engine);
}
