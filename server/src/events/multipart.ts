import { LIMITS } from "@event-organizer/core";
import multipart from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { ApiError } from "../errors";
import type { Api } from "../http/api";
import { refuseLongLists, shapeRefusal } from "../http/input";

declare module "fastify" {
  interface FastifyRequest {
    posterFile: Buffer | null;
  }
}

/** A part arrives as a file, as text, or already parsed when it says that it is JSON. */
function readJson(value: unknown): unknown {
  if (typeof value !== "string" && !Buffer.isBuffer(value)) return value;
  if (Buffer.byteLength(value) >= LIMITS.jsonBytes) {
    throw new ApiError("too_large", "The event part is too large");
  }
  const json = new TextDecoder().decode(Buffer.from(value));
  const refusal = shapeRefusal(json);
  if (refusal) throw refusal;
  return JSON.parse(json);
}

async function readParts(request: FastifyRequest): Promise<void> {
  request.body = {};
  for await (const part of request.parts()) {
    const value = part.type === "file" ? await part.toBuffer() : part.value;
    if (part.fieldname === "event") request.body = readJson(value);
    else if (part.fieldname === "poster" && Buffer.isBuffer(value)) request.posterFile = value;
    else throw new ApiError("invalid", "Send the parts event, as JSON, and poster, as a file");
  }
  refuseLongLists(request.body);
}

/** In this scope a multipart request's `event` part becomes its body, beside its `posterFile`. */
export async function acceptPosters(api: Api): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: LIMITS.posterBytes, fieldSize: LIMITS.jsonBytes, parts: 3 },
  });
  api.decorateRequest("posterFile", null);
  api.addHook("preValidation", async (request) => {
    if (!request.isMultipart()) return;
    await readParts(request).catch((error: Error) => {
      if (error instanceof ApiError) throw error;
      throw error instanceof api.multipartErrors.RequestFileTooLargeError
        ? new ApiError("too_large", `A poster has at most ${LIMITS.posterBytes / 2 ** 20} MB`)
        : new ApiError("invalid", `The upload cannot be read: ${error.message}`);
    });
  });
}
