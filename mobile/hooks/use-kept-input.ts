import { useEffect, useState } from "react";
import { readKeptInput } from "@/services/kept-input";

/** What `keepInput` held when the screen opened; undefined until it is read. Show the form then. */
export function useKeptInput<T>(key: string): T | null | undefined {
  const [read, setRead] = useState<{ key: string; input: T | null }>();
  useEffect(() => {
    void readKeptInput<T>(key)
      .catch(() => null)
      .then((input) => setRead({ key, input }));
  }, [key]);
  return read?.key === key ? read.input : undefined;
}
