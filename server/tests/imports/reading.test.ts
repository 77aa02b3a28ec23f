import { randomBytes } from "node:crypto";
import { IMPORT_LIMITS } from "@event-organizer/core";
import { strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { readList } from "../../src/imports/file/read-list";
import { Problems } from "../../src/imports/problems";
import { Questions } from "../../src/imports/questions";
import { numberedList } from "../support/imports";

const ENTRY = [{ id: "entry", name: "Entry" }];
const TWO_TYPES = [...ENTRY, { id: "vip", name: "VIP – Loge" }];

async function read(file, { answers = {}, types = ENTRY, currency = "EUR" } = {}) {
  const [questions, problems] = [new Questions(answers), new Problems()];
  const { entries } = await readList(Buffer.from(file), { currency, types }, questions, problems);
  return {
    entries,
    facts: entries.map(({ row, says, ...facts }) => facts),
    of: (field) => entries.map((entry) => entry[field]),
    asked: questions.open.map(({ id }) => id),
    questions: questions.open,
    said: problems.summary.problems.map(({ row, message }) => `${row}: ${message}`),
  };
}

const workbook = (...sheets) =>
  writeWorkbook(sheets.map((data, n) => ({ data, sheet: `Sheet ${n + 1}` }))).toBuffer();

const ROWS = [
  ["Barcode", "Name", "Email", "Ticket type", "Price", "Status"],
  ["00123aB", "Zoë Brandt, MD", "zoe@example.com", "VIP – Loge", "1234.50", "Valid"],
  ["00124aB", 'Kai "K" Lund', "", "Entry", "9.00", "Refunded"],
];
const quote = (cell) => (/[",]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
const joined = (rows, separator = ",", end = "\n") =>
  rows.map((cells) => cells.map(quote).join(separator) + end).join("");
const CLEAN = joined(ROWS);

test("a clean file", async () => {
  expect((await read(CLEAN, { types: TWO_TYPES })).entries).toMatchObject([
    { row: 2, code: "00123aB", name: "Zoë Brandt, MD", typeId: "vip", amountMinor: 123_450 },
    { row: 3, code: "00124aB", name: 'Kai "K" Lund', email: null, standing: "refunded" },
  ]);
});

test.each(
  Object.entries({
    "semicolons and decimal commas": joined(ROWS, ";").replace("1234.50", "1.234,50 €"),
    tabs: joined(ROWS, "\t"),
    "a byte-order mark and Windows line ends": `\ufeff${joined(ROWS, ",", "\r\n")}`,
    "mixed line ends": CLEAN.replace("\n", "\r").replace("\n", "\r\n"),
    "a space after each separator": joined(ROWS, ", "),
    "a title, details and empty rows": `Guest list\nEvent,Club night\n\n${joined(ROWS, ",", "\n,,,\n")}`,
    "a line for the separator": `sep=;\n${joined(ROWS, ";")}`,
    "other case and spacing": CLEAN.replace("Ticket type", " TICKET_TYPE ")
      .replace("VIP – Loge", "vip - loge ")
      .replace("Valid", "VALID.")
      .replace("zoe@", "Zoe@"),
    "separate accents": CLEAN.normalize("NFD"),
    "columns in another order": joined(ROWS.map((cells) => cells.toReversed())),
    "codes kept as text": CLEAN.replace("00123aB", '"=""00123aB"""'),
    "two exports joined": joined([ROWS[0], ROWS[1], ROWS[0], ROWS[2]]),
    "a total below": `${CLEAN}Total,,,,1243.50,valid\n`,
    "a zip": zipSync({ "list.csv": strToU8(CLEAN), "__MACOSX/._list.csv": new Uint8Array([255]) }),
    "a workbook": workbook([["Export"], [], ...ROWS.with(1, ROWS[1].with(4, 1234.5))], []),
  })
)("the same with %s", async (_, file) => {
  const [saved, clean] = [await read(await file, { types: TWO_TYPES }), CLEAN];
  expect(saved.facts).toEqual((await read(clean, { types: TWO_TYPES })).facts);
  expect(saved.asked).toEqual([]);
});

test.each([
  ["Last Name,First Name,QR Code,Item Type,Price,SKU", "Lund,Kai,R77x,Entry,€9.00,"],
  ["Vorname;Name;Geheimnis;Produkt;Preis;Bezahlt", "Kai;Lund;R77x;Entry;9,00;Ja"],
  ["CODE-BARRES,STATUT,PRIX HT,PRIX CLIENT,PRENOM,NOM", "R77x,scanned,8,9,Kai,Lund"],
  ["Order code,Attendee name,Voucher code,Secret,Price (EUR)", "A1,Kai Lund,SALE2027,R77x,9"],
  ["ID,First Name,Last Name,Public ID,Short ID,Paid", "4,Kai,Lund,R77x,a_123456,9.00"],
  [
    "name,first_name,qr_code_url,amount,currency,approval_status",
    "Kai Lund,Kai,R77x,9,eur,approved",
  ],
  ["Attendee name,Buyer first name,Buyer last name,Barcode number,Price", ",Kai,Lund,R77x,9"],
])("finds the columns of %s", async (...lines) => {
  const { entries, asked } = await read(lines.join("\n"));
  expect(entries).toMatchObject([
    { name: "Kai Lund", code: "R77x", amountMinor: 900, standing: "admits" },
  ]);
  expect(asked).toEqual([]);
});

test("typed lines", async () => {
  const lines = [
    "Guest list",
    "Ana Vega +2",
    "",
    "- Fox, Sam (+1)",
    "3. DJ 3000 plus 3 <DJ@example.com>",
    "Bo Lind +49 170 1234567",
    "Cy Ott+1, 0170 7654321",
    "Guest",
    "Di Roy\t+ 4",
  ];
  const { entries, said } = await read(lines.join("\n"));
  expect(entries.map(({ name, count, email, phone }) => [name, count, email ?? phone])).toEqual([
    ["Ana Vega", 3, null],
    ["Fox, Sam", 2, null],
    ["DJ 3000", 4, "dj@example.com"],
    ["Bo Lind", 1, "+49 170 1234567"],
    ["Cy Ott", 2, "0170 7654321"],
    ["Guest", 1, null],
    ["Di Roy", 5, null],
  ]);
  expect(said).toEqual([]);
  expect((await read("Fox, Sam +1\nAna\nGuest")).of("name")).toEqual(["Fox, Sam", "Ana", "Guest"]);
});

test("typed lines that are no guest, or whose plus-ones are unclear, are reported", async () => {
  const { of, said } = await read("Guest list 11 June\nArtists:\nAna ＋２\nBo x2\nCy + guest");
  expect(of("count")).toEqual([3, 1, 1]);
  expect(said.map((words) => words.slice(0, 11))).toEqual([
    "1: Left out",
    "2: Left out",
    '4: "Bo x2" ',
    '5: "Cy + gu',
  ]);
});

test("plus-ones and quantities", async () => {
  const rsvps = await read("Name,User ID,RSVP,Guests\nAna,10000001,Yes,2\nBo,10000002,Waitlist,0");
  expect(rsvps.facts).toMatchObject([{ count: 3, bought: 1 }, { standing: "waiting" }]);
  expect(rsvps.asked).toEqual([]);
  const orders = await read("Name,Code,Quantity,Price\nAna,,3,5\nBo,B-1234,2,5\nCy,,101,5");
  expect(orders.facts).toMatchObject([{ count: 3, amountMinor: 1500 }, { count: 1 }]);
  expect(orders.said).toEqual([
    "4: Left out. A row has at most 100 tickets",
    '3: The quantity is "2", but its code admits one guest',
  ]);
});

describe("asks, and does not guess,", () => {
  test.each([
    ["an unknown status", "Name,Status\nAna,On hold", "status:on hold"],
    ["a missing status", "Name,Status\nAna,", "status:"],
    ["a second status", "Name,Status,Order status\nAna,valid,disputed", "status:disputed"],
    [
      "a refund's date",
      "Name,Status,Refund date\nAna,valid,2027-05-01",
      "status:column refund date",
    ],
  ])("about %s", async (_, file, id) => {
    expect(await read(file)).toMatchObject({ entries: [], asked: [id] });
    expect((await read(file, { answers: { [id]: "nonsense" } })).asked).toEqual([id]);
    expect((await read(file, { answers: { [id]: "admits" } })).of("standing")).toEqual(["admits"]);
  });

  test("about a status under an unknown heading, however far down", async () => {
    const file = `${numberedList(5000).replace("Status", "Stage")}\nT-last,Ana,Refunded`;
    expect((await read(file)).asked).toEqual(["column:status:3"]);
    const { entries } = await read(file, { answers: { "column:status:3": "yes" } });
    expect(entries.at(-1)).toMatchObject({ row: 5002, standing: "refunded" });
  });

  test("about an unknown or a missing type", async () => {
    const file = "Name,Type\nAna,Early bird\nBo,\nCy,Parking";
    const { asked } = await read(file, { types: TWO_TYPES });
    const answers = { [asked[0]]: "entry", [asked[1]]: "vip", [asked[2]]: "" };
    const answered = await read(file, { types: TWO_TYPES, answers });
    expect(answered.of("typeId")).toEqual(["entry", "vip"]);
    expect(answered.said).toEqual(['4: Left out. It has the type "Parking"']);
  });

  test("about unknown columns, with headings or without", async () => {
    const rows = "Ana;Nowak;K-100001;ana@example.com\nBo;Wolny;K-100002;bo@example.com";
    const answers = { "column:code": "3", "column:name": "1", "column:lastName": "2" };
    for (const [file, first] of [
      [`Imię;Nazwisko;Bilet;Poczta\n${rows}`, "headings"],
      [rows, "guest"],
    ]) {
      expect((await read(file)).asked).toContain("column:headings");
      const all = { ...answers, "column:email": "4", "column:headings": first };
      expect((await read(file, { answers: all })).entries).toMatchObject([
        { name: "Ana Nowak", code: "K-100001", email: "ana@example.com" },
        { name: "Bo Wolny" },
      ]);
    }
  });

  test("about a workbook's sheets", async () => {
    const file = await workbook([["Name"], ["Ana"]], [["Name"], ["Fox, Sam"]]);
    expect((await read(file)).asked).toEqual(["sheet"]);
    expect((await read(file, { answers: { sheet: "Sheet 2" } })).of("name")).toEqual(["Fox, Sam"]);
  });
});

describe("names the row of", () => {
  test.each([
    "1E+24",
    "1,00000000002E+24",
    "1234567890123450000000000",
    "1,234,567,890",
    "1\u00a0234\u00a0567\u00a0890",
    "abc",
  ])("the code %s", async (code) => {
    const { entries, said } = await read(`Name;Barcode\nAna;12e45\nBo;${code}`);
    expect(entries).toMatchObject([{ code: "12e45" }]);
    expect(said).toEqual([expect.stringMatching(/^3: Left out.*(rounded|4 to 1000)/)]);
  });

  test("a number that a workbook could not hold", async () => {
    const file = await workbook([
      ["Barcode", "Price"],
      [10_000_000_000_001, 0.1 + 0.2],
      [Number("12345678901234567890"), 1],
    ]);
    const { entries, said } = await read(file);
    expect(entries).toMatchObject([{ code: "10000000000001", amountMinor: 30 }]);
    expect(said).toEqual([expect.stringMatching(/^3: Left out.*rounded/)]);
  });

  test("a code that may have lost its zeros", async () => {
    expect((await read("Barcode\n512345\n12346\n912347")).said).toEqual([
      expect.stringMatching(/^3: .*dropped zeros/),
    ]);
  });

  test("a repeated code, and takes neither where they disagree on admitting", async () => {
    const rows = ["AAAA,Ana,valid", "AAAA,Bo,valid", "BBBB,Cy,valid", "BBBB,Cy,refunded"];
    const { of, said } = await read(["Code,Name,Status", ...rows, "aaaa,Di,valid"].join("\n"));
    expect(of("name")).toEqual(["Ana", "Di"]);
    expect(said.map((words) => words.slice(0, 18))).toEqual([
      "3: Left out. Row 2",
      "4: Left out. Row 5",
      "5: Left out. Row 4",
    ]);
  });

  test("a price or contact that cannot be read, and keeps the guest", async () => {
    const rows = ["Ana;1.234;;;", "Bo;20;USD;;", "Cy;$20;;cy@;4,9E+11", "Di;Free;;;'+49 170 1"];
    const { entries, said } = await read(["Name;Price;Currency;Email;Phone", ...rows].join("\n"));
    expect(entries.map(({ amountMinor, phone }) => [amountMinor, phone])).toEqual([
      [null, null],
      [null, null],
      [null, null],
      [0, "+49 170 1"],
    ]);
    expect(said.map((words) => words.split(" ", 3).join(" "))).toEqual([
      "2: The price",
      "3: The price",
      "4: The email",
      "4: The price",
      "4: The phone",
    ]);
  });

  test("cells that have slipped", async () => {
    expect(await read("Name,Barcode\nFox, Jr.,AAAA")).toMatchObject({
      entries: [],
      said: [expect.stringMatching(/^2: Left out. It has more cells/)],
    });
    await expect(read('Name,Barcode\nAna,AAAA\n"Bo,BBBB\nCy,CCCC')).rejects.toThrow(/Row 3 has a/);
  });
});

describe("refuses", () => {
  test.each([
    ["nothing", " \n", /empty/],
    ["headings alone", "Name,Barcode\n", /no guests/],
    ["another encoding", Buffer.from("Name\nZoë", "latin1"), /CSV UTF-8/],
    ["a zip without a table", zipSync({ "a.pdf": strToU8("%PDF") }), /no table/],
    ["half a zip", zipSync({ "a.csv": strToU8(CLEAN) }).subarray(0, 60), /damaged/],
    ["too many tickets", "Ana +99\n".repeat(IMPORT_LIMITS.rows / 100 + 1), /250,000/],
    ["an endless row", "a".repeat(300_000), /A row has at most/],
  ])("%s", (_, file, message) => expect(read(file)).rejects.toThrow(message));

  test("a workbook that unpacks to too much", async () => {
    const parts = { "large.xml": randomBytes(400_000), ...unzipSync(await workbook(ROWS)) };
    const file = Buffer.from(zipSync(parts));
    const directory = file.readUInt32LE(file.length - 6);
    file.writeUInt32LE(IMPORT_LIMITS.unpackedBytes, directory + 24);
    await expect(read(file)).rejects.toThrow("unpacks to more than 300 MB");
  });
});
