import { searchZones } from "@/utils/zones";

test.each([
  ["berlin", "Europe/Berlin"],
  ["MUNICH", "Europe/Berlin"],
  ["America/New_York", "America/New_York"],
  ["são paulo", "America/Sao_Paulo"],
  ["japan", "Asia/Tokyo"],
  ["kiev", "Europe/Kyiv"],
  ["utc", "UTC"],
])("%s finds %s first", (query, zone) => {
  expect(searchZones(query)[0].name).toBe(zone);
});

test("nothing typed, or nonsense, finds no zone", () => {
  expect([...searchZones(" "), ...searchZones("zzzz")]).toEqual([]);
});
