import { type Invitation, ROLE_NAMES, roleChangeSchema } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Choice } from "@/components/common";

type Role = Invitation["role"];

interface RoleChoiceProps {
  label: string;
  value: Role;
  disabled: boolean;
  onChange: (role: Role) => void;
}

export function RoleChoice({ disabled, ...choice }: RoleChoiceProps): ReactElement {
  const options = roleChangeSchema.shape.role.options.map((value) => ({
    value,
    label: ROLE_NAMES[value],
    disabled,
  }));
  return <Choice {...choice} options={options} />;
}
