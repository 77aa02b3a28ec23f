import { confirm, useConfirmStore } from "@/stores/confirm";

test("on iOS an answer waits for its sheet to leave, so that a second question can show", async () => {
  jest.useFakeTimers();
  const answered = jest.fn();
  void confirm({ title: "Refund?", message: "", confirmLabel: "Refund" }).then(answered);
  useConfirmStore.getState().question.answer(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(useConfirmStore.getState().question).toBeNull();
  expect(answered).not.toHaveBeenCalled();

  await jest.runAllTimersAsync();
  expect(answered).toHaveBeenCalledWith(true);
});
