import type { ReactElement } from "react";
import { Card, FormField, VERBATIM } from "@/components/common";
import { useOwnTelegram } from "@/hooks/use-own-telegram";
import type { IssueValues } from "./form";

export function GuestFields({ needsName }: { needsName: boolean }): ReactElement {
  const hasBot = useOwnTelegram().data?.available;
  return (
    <Card>
      <FormField<IssueValues>
        {...VERBATIM}
        name="name"
        label="Guest's name"
        placeholder={needsName ? undefined : "Optional"}
        autoCapitalize="words"
      />
      <FormField<IssueValues>
        {...VERBATIM}
        name="email"
        label="Email (optional)"
        hint="The ticket is sent to this address."
        inputMode="email"
      />
      <FormField<IssueValues> {...VERBATIM} name="phone" label="Phone (optional)" inputMode="tel" />
      {hasBot ? (
        <FormField<IssueValues>
          {...VERBATIM}
          name="telegramHandle"
          label="Telegram (optional)"
          placeholder="@name"
          hint="They get the ticket there after opening the link on the next screen."
        />
      ) : null}
    </Card>
  );
}
