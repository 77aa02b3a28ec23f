import { ApiFailure } from "@event-organizer/door";
import { findOut, OutcomeUnknown } from "@/api/outcome";
import { useOutcomeStore } from "@/stores/outcomes";
import { useSessionStore } from "@/stores/session";

const open = () => useOutcomeStore.getState().open;
const lost = new ApiFailure("timeout", "No answer");

/** Gives each answer in turn, and then loses every reply. */
function start(...answers: unknown[]) {
  const call = jest.fn(async (_isRepeat: boolean) => {
    const answer = answers.shift() ?? lost;
    if (answer instanceof Error) throw answer;
    return answer;
  });
  return { call, outcome: findOut("the sale", call).catch((error) => error) };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test("a call is repeated until it is answered, and shown meanwhile", async () => {
  const { call, outcome } = start(lost, new ApiFailure("internal", "Oops"), lost, "sold");
  await jest.advanceTimersByTimeAsync(2500);
  expect(open()).toMatchObject([{ what: "the sale", isOverdue: true }]);
  await jest.advanceTimersByTimeAsync(2500);
  expect(await outcome).toBe("sold");
  expect(call.mock.calls.flat()).toEqual([false, true, true, true]);
  expect(open()).toEqual([]);
});

test("a refusal is an answer, unless it only turns the repeat away", async () => {
  const soldOut = new ApiFailure("sold_out", "Sold out");
  const forbidden = new ApiFailure("forbidden", "Not for your role");
  const outcomes = [start(lost, soldOut), start(forbidden), start(lost, forbidden)];
  await jest.advanceTimersByTimeAsync(1000);
  expect(await Promise.all(outcomes.map(({ outcome }) => outcome))).toEqual([
    soldOut,
    forbidden,
    expect.any(OutcomeUnknown),
  ]);
});

test.each([
  ["Stop asking", () => open()[0].stop()],
  ["a change of user", () => useSessionStore.setState({ user: { id: "next" } })],
])("%s ends the repeats, with the outcome unknown", async (_, stop) => {
  const { call, outcome } = start();
  await jest.advanceTimersByTimeAsync(100);
  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await outcome).toBeInstanceOf(OutcomeUnknown);
  expect(call).toHaveBeenCalledTimes(1);
});
