/** @import { Database } from './connection.js' */

/**
 * Defines a prepared statement that is built once for each database handle.
 * @param {string} statementName Unique across the server.
 * @param {(db: Database) => object} buildQuery Returns a Drizzle query with `sql.placeholder`s.
 * @returns {(db: Database, placeholderValues?: object) => Promise<object[]>}
 */
export function definePreparedQuery(statementName, buildQuery) {
  const statements = new WeakMap();
  return (db, placeholderValues) => {
    if (!statements.has(db)) {
      statements.set(db, buildQuery(db).prepare(statementName));
    }
    return statements.get(db).execute(placeholderValues);
  };
}
