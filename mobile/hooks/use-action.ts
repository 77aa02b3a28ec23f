import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { OutcomeUnknown } from "@/api/outcome";
import { showToast } from "@/stores/toast";
import { useIsMounted } from "./use-is-mounted";

export interface Action<Input> {
  run(input: Input): void;
  isBusy: boolean;
  /** What it was last run with. */
  input: Input | undefined;
  error: Error | null;
  clearError(): void;
}

interface Options {
  /** The screen shows `error` itself. Once that screen is gone, a toast does. */
  errorInline?: boolean;
  /** Opens the toast of a refusal whose screen is gone, such as "No ticket was issued". */
  notDone?: string;
}

/** Work behind a button. A second tap while it runs is ignored, even before the next render. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  { errorInline = false, notDone }: Options = {}
): Action<Input> {
  const isRunning = useRef(false);
  const isMounted = useIsMounted();

  function report(failure: Error): void {
    const { message } = failure;
    if (errorInline && isMounted()) return;
    if (failure instanceof OutcomeUnknown) return showToast(message, "accent");
    showToast(notDone && !isMounted() ? `${notDone}. ${message}` : message, "danger");
  }

  const { mutate, isPending, variables, error, reset } = useMutation<unknown, Error, Input>({
    mutationFn: work,
    onError: report,
    onSettled: () => {
      isRunning.current = false;
    },
  });
  const run = (input: Input): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  };
  return { run, isBusy: isPending, input: variables, error, clearError: () => error && reset() };
}
