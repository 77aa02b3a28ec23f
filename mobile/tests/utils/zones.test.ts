import { searchZones } from "@/utils/zones";

test.each([
  ["berlin", "Europe/Berlin"],
  ["MUNICH", "Europe/Berlin"],
  ["America/New_York", "America/New_York"],
  ["são paulo", "America/Sao_Paulo"],
  ["japan", "Asia/Tokyo"],
  ["kiev", "Europe/Kyiv"],
  ["rome", "Europe/Rome"],
  ["utc", "UTC"],
])("%s finds %s first", (query, zone) => {
  expect(searchZones(query)[0].name).toBe(zone);
});

test("a large country lists all its zones", () => {
  expect(searchZones("australia").map(({ name }) => name)).toContain("Australia/Sydney");
});

test("nothing typed, or nonsense, finds no zone", () => {
  expect([...searchZones(" "), ...searchZones("zzzz")]).toEqual([]);
});
