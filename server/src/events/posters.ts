import { LIMITS } from "@event-organizer/core";
import sharp from "sharp";
import type { Db, EventRow } from "../db/tables";
import { ApiError, notFound } from "../errors";
import { newSecret } from "../ids";

export interface Poster {
  image: Buffer;
  thumbnail: Buffer;
  aspect: number;
}

const IMAGE_EDGE = 2048;
const THUMBNAIL_EDGE = 320;
/** The first bytes of JPEG, PNG and WebP, so that no other decoder ever sees an upload. */
const SIGNATURES = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;

// Nothing is decoded twice, so the cache would only hold memory.
sharp.cache(false);

/** One at a time: a progressive JPEG is decoded whole, and the largest takes about 400 MB. */
let decoding: Promise<unknown> = Promise.resolve();

function unreadable(): never {
  throw new ApiError("invalid", "poster: The file is not a readable JPEG, PNG or WebP image");
}

// sharp drops all metadata unless it is told to keep it.
function shrink(bytes: Buffer, edge: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .webp({ effort: 2 })
    .toBuffer()
    .catch(unreadable);
}

export async function preparePoster(bytes: Buffer): Promise<Poster> {
  if (!SIGNATURES.test(bytes.toString("hex", 0, 12))) unreadable();
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  const { width, height } = header.autoOrient;
  if (width * height > LIMITS.posterMegapixels * 1e6) {
    const message = `The poster is ${width} × ${height}; use at most ${LIMITS.posterMegapixels} megapixels`;
    throw new ApiError("too_large", message);
  }
  const shrunk = decoding.then(() => shrink(bytes, IMAGE_EDGE));
  decoding = shrunk.catch(() => {});
  const image = await shrunk;
  return { image, thumbnail: await shrink(image, THUMBNAIL_EDGE), aspect: width / height };
}

/** A new poster gets a new address, so that the old one can be cached for good. */
export async function savePoster(db: Db, eventId: string, poster: Poster): Promise<void> {
  const { image, thumbnail, aspect: posterAspect } = poster;
  const posterId = newSecret();
  await db.deleteFrom("posters").where("eventId", "=", eventId).execute();
  await db.insertInto("posters").values({ id: posterId, eventId, image, thumbnail }).execute();
  await db
    .updateTable("events")
    .set({ posterId, posterAspect })
    .where("id", "=", eventId)
    .execute();
}

export async function posterOf(db: Db, event: EventRow): Promise<Poster | null> {
  const stored = await db
    .selectFrom("posters")
    .select(["image", "thumbnail"])
    .where("eventId", "=", event.id)
    .executeTakeFirst();
  return stored && event.posterAspect ? { ...stored, aspect: event.posterAspect } : null;
}

export async function readPosterFile(
  db: Db,
  id: string,
  size: "image" | "thumbnail"
): Promise<Buffer> {
  const stored = await db
    .selectFrom("posters")
    .select(size)
    .where("id", "=", id)
    .executeTakeFirst();
  if (!stored) throw notFound("poster");
  return stored[size];
}
