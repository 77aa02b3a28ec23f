import { ApiFailure } from "@event-organizer/door";
import { createEvent, readEvent, updateEvent } from "@/api/events";
import { newDraft, resumedDraft } from "@/components/event-form/draft";
import { type Save, saveEvent } from "@/components/event-form/event-saver";
import { valuesOf } from "@/components/event-form/values";
import { versionOf } from "@/components/event-form/version";
import { festival } from "../../support/festival";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("@/api/events", () => ({
  createEvent: jest.fn(),
  readEvent: jest.fn(),
  updateEvent: jest.fn(),
}));

const version = versionOf(festival());
const edit: Save = {
  eventId: "festival",
  original: festival(),
  copiedFromId: null,
  version,
  picked: null,
  unanswered: [],
};
const patches = () =>
  jest.mocked(updateEvent).mock.calls.map(([, { title, revision }]) => [title, revision]);

function serverHas(event) {
  jest.resetAllMocks();
  jest.mocked(readEvent).mockResolvedValue(event);
  jest.mocked(createEvent).mockResolvedValue(event);
  jest.mocked(updateEvent).mockImplementation(async (_, { revision }) => {
    if (revision !== event.revision) throw new ApiFailure("conflict", "Changed meanwhile");
    return event;
  });
  return event;
}

test("a repeat of an edit that got through, poster and all, is not taken for someone else's", async () => {
  const saved = serverHas(festival({ title: "New", posterUrl: "/poster", revision: 2 }));
  const sent = { ...version, title: "New", posterId: "picked" };
  expect(await saveEvent({ ...edit, version: sent, unanswered: [sent] })).toBe(saved);
  expect(patches()).toEqual([["New", 1]]);
});

test("a change that was sent unanswered and then taken back is sent back", async () => {
  serverHas(festival({ title: "Typo", revision: 2 }));
  await saveEvent({ ...edit, unanswered: [{ ...version, title: "Typo" }] });
  expect(patches().at(-1)).toEqual([version.title, 2]);
});

test("a new event that got through unanswered takes the later edits", async () => {
  serverHas(festival({ title: "First" }));
  await saveEvent({ ...edit, original: null, unanswered: [{ ...version, title: "First" }] });
  expect(patches()).toEqual([[version.title, 1]]);
});

test("a refusal that is not about another editor is passed on", async () => {
  serverHas(festival());
  jest.mocked(updateEvent).mockRejectedValue(new ApiFailure("conflict", "Pass has tickets"));
  await expect(saveEvent(edit)).rejects.toThrow("Pass has tickets");
});

test("the kept form of a new event that turns out to be saved is done with, or becomes an edit", () => {
  const saved = festival();
  const kept = { ...newDraft(null, valuesOf(saved)), eventId: saved.id, unanswered: [version] };
  expect(resumedDraft(kept, [])).toBe(kept);
  expect(resumedDraft(kept, [saved])).toBeNull();
  const values = { ...kept.values, title: "Typed since" };
  expect(resumedDraft({ ...kept, values }, [saved])).toMatchObject({ original: saved, values });
});
