import { openDatabase } from './database';

// expo-sqlite's asynchronous API on Node's SQLite.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = new (jest.requireActual('node:sqlite').DatabaseSync)(':memory:');
    return {
      execAsync: async (sql) => database.exec(sql),
      runAsync: async (sql, parameters) => database.prepare(sql).run(...parameters),
      getAllAsync: async (sql, parameters) => database.prepare(sql).all(...parameters),
    };
  },
}));

test('statements run with and without parameters on one connection', async () => {
  const database = await openDatabase();
  await database.execute('CREATE TEMPORARY TABLE song (title)');
  await database.run('INSERT INTO song VALUES (?)', ["It's"]);
  expect(await database.query('SELECT title FROM song')).toEqual([{ title: "It's" }]);
});
