import { ApiFailure } from "@event-organizer/door";
import { createEvent, updateEvent } from "@/api/events";
import { changesSaver, newEventSaver } from "@/components/event-form/event-saver";
import { eventFormSchema } from "@/components/event-form/schema";
import { valuesOf } from "@/components/event-form/values";
import { festival } from "../../support/festival";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("@/api/events", () => ({ createEvent: jest.fn(), updateEvent: jest.fn() }));

const input = eventFormSchema(null).parse(valuesOf(festival()));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(createEvent).mockResolvedValue(festival());
});

test("after a refusal the event is simply created again, under the same id", async () => {
  const save = newEventSaver();
  jest.mocked(createEvent).mockRejectedValueOnce(new ApiFailure("too_large", "Too large"));
  await expect(save(input, null)).rejects.toThrow("Too large");
  await save(input, null);
  const [[first], [second]] = jest.mocked(createEvent).mock.calls;
  expect(second.id).toBe(first.id);
  expect(updateEvent).not.toHaveBeenCalled();
});

test("a change that was sent unanswered and then taken back is sent back", async () => {
  const save = changesSaver("festival", input);
  jest.mocked(updateEvent).mockRejectedValueOnce(new ApiFailure("timeout", "No answer"));
  await expect(save({ ...input, title: "Typo" }, null)).rejects.toThrow("No answer");
  await save(input, null);
  expect(updateEvent).toHaveBeenLastCalledWith("festival", { title: input.title }, null);
});
