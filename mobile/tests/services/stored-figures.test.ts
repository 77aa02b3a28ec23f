import "../support/devices";
import { waitFor } from "@testing-library/react-native";
import { z } from "zod";
import { createStore } from "zustand";
import { inputKey } from "@/services/kept-input";
import { dropFiguresWithAccess, figuresKey } from "@/services/stored-figures";
import { readCached, writeCached } from "@/services/user-cache";

test("figures and kept input go with a dropped event or a demotion, and nothing else does", async () => {
  const ids = ["kept", "dropped", "demoted"];
  const keys = [
    ...ids.map(figuresKey),
    "live-display",
    ...[...ids, ""].map((id) => inputKey("form", id)),
  ];
  const stored = () => Promise.all(keys.map((key) => readCached(key, z.number())));
  await Promise.all(keys.map((key) => writeCached(key, 1)));

  const door = createStore(() => ({ events: null }));
  dropFiguresWithAccess(door);
  door.setState({ events: ids.map((id) => ({ id, role: "editor" })) });
  door.setState({
    events: [
      { id: "kept", role: "editor" },
      { id: "demoted", role: "door" },
    ],
  });
  await waitFor(async () => expect(await stored()).toEqual([1, null, null, 1, 1, null, null, 1]));
});
