import "../support/devices";
import { openDoor, systemClock } from "@event-organizer/door";
import { randomUUID } from "expo-crypto";
import * as SecureStore from "expo-secure-store";
import { openDatabase } from "@/services/database";
import { readInstallId } from "@/services/install-id";

test("a phone stays the same door until its database turns up without its keychain", async () => {
  const sql = await openDatabase();
  async function deviceIdAtStart() {
    const installId = await readInstallId();
    const door = await openDoor({ sql, clock: systemClock, newId: randomUUID, installId });
    await door.stop();
    return door.getState().deviceId;
  }
  const first = await deviceIdAtStart();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("The phone is locked"));
  expect([await deviceIdAtStart(), await deviceIdAtStart()]).toEqual([first, first]);

  await SecureStore.deleteItemAsync("install-id");
  const restored = await deviceIdAtStart();
  expect(restored).not.toBe(first);
  expect(await deviceIdAtStart()).toBe(restored);
  expect(await sql.query("PRAGMA fullfsync")).toEqual([{ fullfsync: 1 }]);
});
