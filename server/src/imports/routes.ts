import {
  IMPORT_LIMITS,
  type ImportAnswers,
  importAnswersSchema,
  importQuerySchema,
  importReportSchema,
} from "@event-organizer/core";
import multipart from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { ApiError } from "../errors";
import { type Api, idParams, type Routes } from "../http/api";
import { importList } from "./import-list";

/** Each holds its file in memory. */
const MOST_AT_ONCE = 4;
const RETRY_SECONDS = 10;
/** Answers, or pasted lines. */
const FIELD_BYTES = 2 ** 20;
const PARTS = "Send multipart with the parts file and, if there are any, answers as JSON";

/** A part arrives as a file, as text, or already parsed when it says that it is JSON. */
function readAnswers(value: unknown): ImportAnswers {
  const text = Buffer.isBuffer(value) ? value.toString("utf8", 0, FIELD_BYTES) : value;
  const { data } = importAnswersSchema.safeParse(
    typeof text === "string" ? JSON.parse(text) : text
  );
  if (!data) throw new ApiError("invalid", "answers: Give each question's id an option's value");
  return data;
}

async function readParts(request: FastifyRequest) {
  let file: Buffer | undefined;
  let answers: ImportAnswers = {};
  if (!request.isMultipart()) throw new ApiError("invalid", PARTS);
  for await (const part of request.parts()) {
    if (part.type === "field" && part.valueTruncated) {
      throw new ApiError("too_large", "That is more than 1 MB of text. Send it as a file");
    }
    const value = part.type === "file" ? await part.toBuffer() : part.value;
    if (part.fieldname === "answers") answers = readAnswers(value);
    else if (part.fieldname !== "file" || file) throw new ApiError("invalid", PARTS);
    else file = Buffer.isBuffer(value) ? value : Buffer.from(String(value));
  }
  if (!file) throw new ApiError("invalid", PARTS);
  return { file, answers };
}

async function addImporting(api: Api, context: Context): Promise<void> {
  await api.register(multipart, {
    limits: { fileSize: IMPORT_LIMITS.fileBytes, fieldSize: FIELD_BYTES, parts: 3 },
  });
  const refusalOf = (error: Error): ApiError => {
    if (error instanceof ApiError) return error;
    const megabytes = IMPORT_LIMITS.fileBytes / 2 ** 20;
    return error instanceof api.multipartErrors.RequestFileTooLargeError
      ? new ApiError("too_large", `A file has at most ${megabytes} MB. Split it`)
      : new ApiError("invalid", `The upload cannot be read: ${error.message}`);
  };
  let running = 0;

  api.post(
    "/events/:id/imports",
    {
      config: { action: "importGuests" },
      schema: {
        summary: "Preview a guest list, or import it with `commit=true`",
        description: "Multipart: `file` (CSV, XLSX or lines of names), and `answers` (JSON).",
        params: idParams,
        querystring: importQuerySchema,
        response: { 200: importReportSchema },
      },
    },
    async (request) => {
      if (running >= MOST_AT_ONCE) {
        const message = "Other imports are running. Try again in a moment";
        throw new ApiError("rate_limited", message, RETRY_SECONDS);
      }
      running++;
      try {
        const parts = await readParts(request).catch((error) => Promise.reject(refusalOf(error)));
        const { params, userId, query } = request;
        return await importList(context, { ...parts, ...query, eventId: params.id, userId });
      } finally {
        running--;
      }
    }
  );
}

export const importRoutes: Routes = (api, context) => {
  api.register((scope: Api) => addImporting(scope, context));
};
