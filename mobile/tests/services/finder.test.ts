import { createFinder } from "@/services/finder";

const OWN = "3f9a61c2d4e5b6a7980112233445566f";
const UNKNOWN = OWN.replace("3f9a", "0000");
const SELLERS = "TM-48213/Zq";
const CODES = [OWN, SELLERS, "4821", "48213", "0123"];
const MATCHES = { "guest 77": 1, "0123": 2, "4821": 1, "48213": 1, "07700900123": 1 };
const [SCANNER, SLOW_SCANNER, HAND] = [5, 70, 180];

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function start() {
  const scans = [];
  const searches = [];
  let text = "";
  const finder = createFinder(
    {
      hasCode: async (code) => CODES.includes(code),
      countMatches: async (query) => MATCHES[query] ?? 0,
    },
    (code) => scans.push(code)
  );
  finder.state.subscribe(({ clears, query }, before) => {
    if (clears !== before.clears) text = "";
    if (query && query !== before.query) searches.push(query);
  });
  const wait = (ms = 5000) => jest.advanceTimersByTimeAsync(ms);
  const set = (next) => finder.changed((text = next));
  /** `layout` turns the US keyboard's character into the phone's. */
  async function type(keys, gapMs, layout?) {
    for (const key of keys) {
      if (key === "\n") finder.enter();
      else {
        if (layout) finder.pressed(key);
        set(text + (layout?.(key) ?? key));
      }
      await wait(gapMs);
    }
    await wait();
  }
  return { finder, scans, searches, type, set, wait, text: () => text };
}

describe.each([OWN, SELLERS, "48213"])("a scanner that types %s", (code) => {
  test.each(["\n", "\n\n", "\t", ""])(
    "and ends with %j is one scan, and no search",
    async (end) => {
      const { type, scans, searches, text } = start();
      await type(code + end, SCANNER);
      expect([scans, searches, text()]).toEqual([[code], [], ""]);
    }
  );

  test.each(["x", "Jonat"])("after %j was left in the field is that scan", async (left) => {
    const { type, scans, text } = start();
    await type(left, HAND);
    await type(code, SCANNER);
    expect([scans, text()]).toEqual([[code], ""]);
  });

  test("on another layout is read by its keys' positions", async () => {
    const { type, scans } = start();
    await type(`${code}\n`, SCANNER, (key) => "é+ěščřžýáí"[key] ?? key.replace("q", "a"));
    expect(scans).toEqual([code]);
  });
});

test("scans that follow each other before any look-up has answered all count", async () => {
  const { finder, set, wait, scans, text } = start();
  for (const code of [SELLERS, "48213"]) {
    for (const key of code) set(text() + key);
    finder.enter();
    finder.enter();
  }
  await wait();
  expect([scans, text()]).toEqual([[SELLERS, "48213"], ""]);
});

test("a slow scanner, and one whose keys land in the middle of old text, still scan", async () => {
  const { type, set, wait, scans } = start();
  await type("x", HAND);
  await type(OWN, SLOW_SCANNER);
  await type("Jon", HAND);
  for (let keys = 1; keys <= SELLERS.length; keys++) set(`J${SELLERS.slice(0, keys)}on`);
  await wait();
  expect(scans).toEqual([OWN, SELLERS]);
});

test.each([
  `${UNKNOWN}\n`,
  UNKNOWN,
  "https://example.com/menu",
  "4006381333931\n",
  "TM-99/Zq\n",
  "A1B2C3\n",
])("a scanner's %j, which is on no ticket, gets its refusal", async (keys) => {
  const { type, scans, text } = start();
  await type(keys, SCANNER);
  expect([scans, text()]).toEqual([[keys.trim()], ""]);
});

describe.each([HAND, SCANNER])("at a key every %i ms", (gapMs) => {
  test.each([
    "Jonat",
    "o'neill-smith, anne",
    "佐藤花子",
    "sam1990@example",
    "guest 77",
    "07700900123",
  ])("%s stays a search, with or without Enter", async (name) => {
    const { type, scans, finder } = start();
    await type(name, gapMs);
    await type("\n", gapMs);
    expect([scans, finder.state.getState().query]).toEqual([[], name]);
  });

  test("a code in groups is a scan, and one that is a character short stays", async () => {
    const { type, scans, text } = start();
    await type(`${OWN.toUpperCase().replace(/.{4}/g, "$& ")}\n`, gapMs);
    await type(`${OWN.slice(0, -1)}\n`, gapMs);
    expect([scans, text()]).toEqual([[OWN], OWN.slice(0, -1)]);
  });
});

test("a mistyped code is refused only on Enter, and stays to be corrected", async () => {
  const { type, set, wait, scans, text } = start();
  await type(UNKNOWN, HAND);
  expect(scans).toEqual([]);
  await type("\n", HAND);
  expect([scans, text()]).toEqual([[UNKNOWN], UNKNOWN]);
  set(OWN);
  await wait();
  expect([scans, text()]).toEqual([[UNKNOWN, OWN], ""]);
});

test("a seller's code that is typed by hand waits for Enter, and yields to a second match", async () => {
  const { type, scans, text } = start();
  await type("4821", HAND);
  await type("3\n", HAND);
  await type("0123\n", HAND);
  expect([scans, text()]).toEqual([["48213"], "0123"]);
});
