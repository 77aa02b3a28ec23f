import { LIMITS } from "@event-organizer/core";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { CLUB, createEvent } from "../support/builders";
import { bodyOf, outcomeOf } from "../support/caller";
import { startServer } from "../support/server";

const server = await startServer();
const owner = await server.signIn("owner@example.com");
afterAll(server.close);

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });

function form(poster: Buffer, event: string | Blob | null = JSON.stringify(CLUB)) {
  const parts = new FormData();
  parts.set("poster", new Blob([new Uint8Array(poster)], { type: "image/jpeg" }), "poster.jpg");
  if (event) parts.set("event", event);
  return parts;
}

async function download(path: string) {
  return Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
}

test("a phone's rotated photo is turned upright, measured and stripped of its metadata", async () => {
  const photo = await picture(4000, 3000)
    .withExif({ IFD0: { Artist: "Private" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const event = await bodyOf(owner.post("/events", form(photo)));
  expect(event.posterAspect).toBe(0.75);
  const image = await sharp(await download(event.posterUrl)).metadata();
  expect([image.width, image.height, image.exif]).toEqual([1536, 2048, undefined]);
  expect(await sharp(await download(event.posterThumbnailUrl)).metadata()).toMatchObject({
    width: 240,
    height: 320,
  });
});

test("copies share a poster, which lasts until the last of them gives it up", async () => {
  const asFile = new Blob([JSON.stringify(CLUB)], { type: "application/json" });
  const source = await bodyOf(
    owner.post("/events", form(await picture(200, 100).png().toBuffer(), asFile))
  );
  const copy = await createEvent(owner, { copiedFromId: source.id });
  const original = await download(source.posterUrl);

  const changed = await bodyOf(
    owner.patch(`/events/${source.id}`, form(await picture(90, 90).webp().toBuffer(), null))
  );
  expect(changed).toMatchObject({ title: CLUB.title, posterAspect: 1 });
  await bodyOf(owner.delete(`/events/${source.id}`));
  expect((await fetch(server.url + changed.posterUrl)).status).toBe(404);
  expect(copy).toMatchObject({ posterUrl: source.posterUrl, posterAspect: 2 });
  expect(await download(copy.posterUrl!)).toEqual(original);

  const none = { posterUrl: null, posterThumbnailUrl: null, posterAspect: null };
  const removePoster = true;
  expect(await createEvent(owner, { copiedFromId: copy.id, removePoster })).toMatchObject(none);
  expect(await bodyOf(owner.patch(`/events/${copy.id}`, { removePoster }))).toMatchObject(none);
  expect((await fetch(server.url + copy.posterUrl)).status).toBe(404);
});

test("a copy that is made while its source is deleted has a poster that loads, or none", async () => {
  const file = await picture(20, 10).png().toBuffer();
  for (let round = 0; round < 10; round++) {
    const source = await bodyOf(owner.post("/events", form(file)));
    const [copy] = await Promise.all([
      owner.post("/events", { ...CLUB, copiedFromId: source.id }),
      owner.delete(`/events/${source.id}`),
    ]);
    const { status } = await fetch(server.url + source.posterUrl);
    expect(status).toBe(copy.body.posterUrl ? 200 : 404);
  }
});

test("a file that cannot be a poster is refused with the reason, and makes no event", async () => {
  const organizer = await server.signIn("unlucky@example.com");
  const jpeg = await picture(800, 800).jpeg({ optimiseCoding: false }).toBuffer();
  const giant = Buffer.from(jpeg);
  const dimensions = giant.indexOf("ffc0", "hex") + 5;
  giant.writeUInt16BE(30_000, dimensions);
  giant.writeUInt16BE(30_000, dimensions + 2);
  const refusals = [
    [Buffer.from("plain text"), "invalid", "not a readable JPEG, PNG or WebP"],
    [Buffer.alloc(0), "invalid", "not a readable"],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      "invalid",
      "not a readable",
    ],
    [jpeg.subarray(0, jpeg.length / 2), "invalid", "not a readable"],
    [giant, "too_large", "30000 × 30000"],
    [Buffer.concat([jpeg], LIMITS.posterBytes + 1), "too_large", "at most 15 MB"],
  ] as const;
  for (const [file, code, reason] of refusals) {
    const { body } = await organizer.post("/events", form(file));
    expect(body.error).toEqual({ code, message: expect.stringContaining(reason) });
  }
  expect(await outcomeOf(organizer.post("/events", form(jpeg, "{broken")))).toBe("invalid");
  expect(await bodyOf(organizer.get("/events"))).toEqual({ events: [] });
  expect(
    await outcomeOf(organizer.post("/events", form(Buffer.concat([jpeg], LIMITS.posterBytes))))
  ).toBe(201);
});
