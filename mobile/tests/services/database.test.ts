import { mockOpenStatements } from "../support/devices";
import { openDatabase } from "@/services/database";

test("a night of different searches keeps only the latest statements, and the verdict's", async () => {
  const sql = await openDatabase();
  await sql.query("SELECT 'verdict'");
  const [verdict] = mockOpenStatements;
  for (let search = 0; search < 1000; search++) {
    expect(await sql.query(`SELECT ${search} AS n`)).toEqual([{ n: search }]);
    await sql.query("SELECT 'verdict'");
  }
  expect([mockOpenStatements.size, mockOpenStatements.has(verdict)]).toEqual([200, true]);
});

test("a prepared statement reaches SQLite before its caller next waits", async () => {
  const sql = await openDatabase();
  await sql.exec("CREATE TABLE kept (text)");
  await sql.query("INSERT INTO kept VALUES (?)", ["first"]);
  const { database } = [...mockOpenStatements].at(-1);
  const running = sql.query("INSERT INTO kept VALUES (?)", ["second"]);
  expect(database.prepare("SELECT text FROM kept").pluck().all()).toEqual(["first", "second"]);
  await running;
});
