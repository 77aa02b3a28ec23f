export const ROLES = ["owner", "editor", "door"] as const;
export type Role = (typeof ROLES)[number];

const EVERYONE = ROLES;
const ORGANIZERS = ["owner", "editor"] as const;
const OWNER = ["owner"] as const;

const ALLOWED = {
  viewEvent: EVERYONE,
  scan: EVERYONE,
  searchGuests: EVERYONE,
  sellForCash: EVERYONE,
  undo: ORGANIZERS,
  refund: ORGANIZERS,
  resend: ORGANIZERS,
  invite: ORGANIZERS,
  exchange: ORGANIZERS,
  cancelTicket: ORGANIZERS,
  importGuests: ORGANIZERS,
  correctGuest: ORGANIZERS,
  message: ORGANIZERS,
  editEvent: ORGANIZERS,
  seeFigures: ORGANIZERS,
  listTeam: ORGANIZERS,
  exceedCapacity: OWNER,
  manageTeam: OWNER,
  deleteEvent: OWNER,
} satisfies Record<string, readonly Role[]>;

export type Action = keyof typeof ALLOWED;

export function may(role: Role, action: Action): boolean {
  const allowed: readonly Role[] = ALLOWED[action];
  return allowed.includes(role);
}

export const ISSUE_ACTIONS = {
  invitation: "invite",
  exchange: "exchange",
  cash: "sellForCash",
} as const satisfies Record<string, Action>;

export const ROLE_NAMES: Record<Role, string> = {
  owner: "Owner",
  editor: "Editor",
  door: "Door staff",
};
