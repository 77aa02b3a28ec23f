import { z } from "zod";
import { roleSchema } from "./events";
import { emailField } from "./fields";

export const roleChangeSchema = z.object({ role: roleSchema.exclude(["owner"]) });

export const invitationSchema = roleChangeSchema.extend({ email: emailField });
export type Invitation = z.infer<typeof invitationSchema>;

export const membershipSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string().nullable(),
  displayName: z.string().nullable(),
  role: roleSchema,
  invitedEmail: z.string().nullable(),
  status: z.enum(["pending", "active"]),
});
export type Membership = z.infer<typeof membershipSchema>;

export const invitedSchema = membershipSchema.extend({
  /** False without mail on the server, or past the daily limit. */
  mailed: z.boolean(),
});
export type Invited = z.infer<typeof invitedSchema>;

export const membershipListSchema = z.object({ memberships: z.array(membershipSchema) });
