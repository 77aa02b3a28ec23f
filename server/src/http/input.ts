import { LIMITS } from "@event-organizer/core";
import { ApiError } from "../errors";
import type { Api } from "./api";

/** More than 5 MB of well-formed tickets can hold, so only malformed input meets it. */
const MOST_ITEMS = 100_000;

const DEEPEST = 32;
const MOST_CONTAINERS = 2 * MOST_ITEMS;

const tooManyItems = (): ApiError =>
  new ApiError("too_large", `Send at most ${MOST_ITEMS} list items in all`);

/** Looks at the text, since parsing millions of brackets would already stall every door. */
export function shapeRefusal(json: string): ApiError | null {
  let depth = 0;
  let containers = 0;
  let isInString = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') isInString = !isInString;
    else if (character === "\\") at++;
    else if (isInString) continue;
    else if (character === "]" || character === "}") depth--;
    else if (character === "[" || character === "{") {
      if (++depth > DEEPEST) return new ApiError("invalid", `JSON may nest ${DEEPEST} levels deep`);
      if (++containers > MOST_CONTAINERS) return tooManyItems();
    }
  }
  return null;
}

const isNested = (value: unknown): value is object => typeof value === "object" && value !== null;

/** A schema describes every bad item, which for millions of them takes all the memory there is. */
export function refuseLongLists(body: unknown): void {
  if (!isNested(body)) return;
  let items = 0;
  const pending = [body];
  for (let value = pending.pop(); value; value = pending.pop()) {
    if (Array.isArray(value) && (items += value.length) > MOST_ITEMS) throw tooManyItems();
    for (const inner of Object.values(value)) if (isNested(inner)) pending.push(inner);
  }
  for (const [name, list] of Object.entries(body)) {
    if (Array.isArray(list) && list.length > LIMITS.batchItems) {
      throw new ApiError("too_large", `Send at most ${LIMITS.batchItems} ${name} a call`);
    }
  }
}

/** What happens to every call before its schemas see it. */
export function screenInput(api: Api): void {
  api.addHook("preValidation", async ({ body, query }) => {
    refuseLongLists(body);
    // A blank parameter, as in `?q=&filter=`, is one that was left out.
    const parameters = query as Record<string, unknown>;
    for (const name in parameters) if (parameters[name] === "") delete parameters[name];
  });
}
