import { unsyncedDoors } from "@/components/messages/unsynced-doors";

const at = (time: string) => `2027-06-11T${time}:00.000Z`;
const event = { startsAt: at("18:00"), endsAt: at("22:00") };

test.each([
  ["with pending scans", "20:00", 1, "20:00", true],
  ["heard from just now", "20:00", 0, "20:00", false],
  ["silent for two minutes of the event", "19:58", 0, "20:00", true],
  ["silent since before the end", "21:50", 0, "23:30", true],
  ["heard from after the end", "22:05", 0, "23:30", false],
  ["silent before the event", "09:00", 0, "12:00", false],
])("a door %s", (_name, lastSeen, pending, now, isNamed) => {
  const door = { deviceId: "north", name: null, lastSeenAt: at(lastSeen), pending };
  expect(unsyncedDoors(event, [door], at(now))).toEqual(isNamed ? [door] : []);
});
