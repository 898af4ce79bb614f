import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { phone } from './phone';

export async function openDatabaseAsync(name, options, directory) {
  const database = new sqlite.Database(join(directory, name));
  phone.databases.push(database);
  const connection = {
    async execAsync(sql) {
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) phone.beforeWrite(sql, name);
      database.exec(sql);
      if (sql === 'COMMIT') phone.afterCommit();
    },
    async runAsync(sql, parameters) {
      phone.beforeWrite('statement', name);
      database.run(sql, parameters);
    },
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    async withTransactionAsync(task) {
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        await connection.execAsync('ROLLBACK').catch(() => {});
        throw error;
      }
    },
  };
  return connection;
}
