import { type DeletionPlan, obstacleToDeletion, titlesWith } from "@event-organizer/core";
import type { ReactElement } from "react";
import { deleteAccount, readDeletionPlan } from "@/api/accounts";
import { mayHaveSucceeded, OutcomeUnknown } from "@/api/outcome";
import { Button, Notice } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import { signOut } from "@/services/session";
import { confirm } from "@/stores/confirm";
import { usePendingTotal } from "@/stores/door";
import { showToast } from "@/stores/toast";
import { countOf } from "@/utils/words";

function consequencesOf(plan: DeletionPlan, pending: number): string {
  const deleted = titlesWith(plan, "deleted");
  const kept = titlesWith(plan, "kept");
  return [
    "Your name and address are removed, and you leave every team. Your check-ins and sales stay, without your name. This cannot be undone.",
    deleted && `Your events with no tickets are deleted: ${deleted}.`,
    kept && `Your events with tickets stay on record for their teams, with no owner: ${kept}.`,
    pending > 0 &&
      `${countOf(pending, "scan")} not sent yet will wait on this phone for another team member.`,
  ]
    .filter(Boolean)
    .join("\n\n");
}

async function askThenDelete(pending: number): Promise<void> {
  const plan = await readDeletionPlan();
  const obstacle = obstacleToDeletion(plan);
  if (obstacle) throw new Error(obstacle);
  const isSure = await confirm({
    title: "Delete your account?",
    message: consequencesOf(plan, pending),
    confirmLabel: "Delete my account",
    cancelLabel: "Keep it",
    destructive: true,
  });
  if (!isSure) return;
  await deleteAccount().catch((error: unknown) => {
    throw mayHaveSucceeded(error) ? new OutcomeUnknown("deleting your account") : error;
  });
  await signOut();
  showToast("Your account is deleted");
}

export function DeleteAccount(): ReactElement {
  const pending = usePendingTotal();
  const isOnline = useIsOnline();
  const { run, isBusy, error } = useAction(askThenDelete, { errorInline: true });
  return (
    <>
      {error ? <Notice tone="warning" message={error.message} /> : null}
      <Button
        label="Delete account"
        weight="plain"
        size="small"
        tone="danger"
        busy={isBusy}
        disabled={!isOnline}
        onPress={() => run(pending)}
      />
    </>
  );
}
