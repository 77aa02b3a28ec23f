import { z } from "zod";

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  not_member: 403,
  forbidden: 403,
  not_found: 404,
  sold_out: 409,
  no_price: 409,
  confirm_used: 409,
  not_refundable: 409,
  no_contact: 409,
  conflict: 409,
  too_large: 413,
  update_app: 426,
  rate_limited: 429,
  internal: 500,
  payment_failed: 502,
  not_configured: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({ code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
