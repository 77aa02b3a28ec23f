import { LIMITS } from "@event-organizer/core";
import { sql } from "kysely";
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

type StoredPoster = Pick<EventRow, "posterId" | "posterAspect">;

export const NO_POSTER: StoredPoster = { posterId: null, posterAspect: null };

/** A new poster gets a new address, so that the old one can be cached for good. */
export async function storePoster(db: Db, poster: Poster): Promise<StoredPoster> {
  const { image, thumbnail, aspect: posterAspect } = poster;
  const posterId = newSecret();
  await db.insertInto("posters").values({ id: posterId, image, thumbnail }).execute();
  return { posterId, posterAspect };
}

/** The update changes nothing. It locks the source, which so keeps its poster until the commit. */
export async function sharePoster(db: Db, sourceId: string): Promise<StoredPoster> {
  const source = await db
    .updateTable("events")
    .set((eb) => ({ posterId: eb.ref("posterId") }))
    .where("id", "=", sourceId)
    .returning(["posterId", "posterAspect"])
    .executeTakeFirst();
  return source ?? NO_POSTER;
}

/** Call it once an event has given up its poster, or is deleted. */
export async function dropUnusedPosters(db: Db): Promise<void> {
  const users = db.selectFrom("events").select("posterId");
  await db
    .deleteFrom("posters")
    .where((eb) => eb.not(eb.exists(users.where("posterId", "=", sql.ref<string>("posters.id")))))
    .execute();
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
