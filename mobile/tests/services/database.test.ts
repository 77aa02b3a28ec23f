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
