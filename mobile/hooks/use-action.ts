import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { showError } from "@/stores/toast";

export interface Action<Input> {
  run(input: Input): void;
  isBusy: boolean;
  /** What it was last run with. */
  input: Input | undefined;
  error: Error | null;
  clearError(): void;
}

/** Work behind a button. A second tap while it runs is ignored, even before the next render. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  { errorInline = false } = {}
): Action<Input> {
  const isRunning = useRef(false);
  const { mutate, isPending, variables, error, reset } = useMutation<unknown, Error, Input>({
    mutationFn: work,
    onError: errorInline ? undefined : showError,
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
