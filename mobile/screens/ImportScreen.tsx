import { may } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { Button, type ButtonProps, Notice, OfflineNotice, Screen } from "@/components/common";
import { ImportProgress } from "@/components/import/ImportProgress";
import { ImportQuestions } from "@/components/import/ImportQuestions";
import { ImportProblems, ImportSummary } from "@/components/import/ImportSummary";
import { ListSource } from "@/components/import/ListSource";
import { useImport } from "@/components/import/use-import";
import { NotForRole } from "@/components/team/NotForRole";
import { useEvent } from "@/hooks/use-event";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLeaveGuard } from "@/hooks/use-leave-guard";

const TITLE = "Import guests";

function Importer(): ReactElement {
  const event = useEvent();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [pasted, setPasted] = useState("");
  const job = useImport();
  const { preview, step, error } = job;
  const isStored = preview?.report.stored === true;
  const isSettled = preview?.isOutdated === false && preview.report.questions.length === 0;
  const cannotCall = !isOnline || step !== undefined;
  useLeaveGuard(pasted.trim() !== "" && !isStored && !step?.commit, {
    title: "Discard these names?",
    message: "They have not been imported.",
  });

  function nextStep(): Pick<ButtonProps, "label" | "onPress" | "disabled"> {
    if (!preview) {
      const onPress = (): void => job.check({ name: "the pasted names", part: pasted });
      return { label: "Preview", onPress, disabled: !isOnline || pasted.trim() === "" };
    }
    const { list, report, questions, answers } = preview;
    if (!isSettled) {
      const disabled = !isOnline || questions.some(({ id }) => !(id in answers));
      return { label: "Continue", onPress: () => job.check(list), disabled };
    }
    if (isStored) return { label: "Done", onPress: () => navigation.goBack() };
    const isEmpty = report.added + report.changed === 0;
    const label = isEmpty ? "Nothing to import" : "Import";
    return { label, onPress: () => job.commit(list), disabled: isEmpty || !isOnline };
  }

  const fileName = typeof preview?.list.part === "object" ? preview.list.name : undefined;
  const footer = (
    <>
      {error ? <Notice tone="danger" message={error.message} /> : null}
      <ImportProgress {...job} />
      <Button {...nextStep()} busy={step !== undefined} />
    </>
  );
  return (
    <Screen title={TITLE} subtitle={fileName ?? event.title} footer={footer}>
      {isStored ? null : <OfflineNotice message="Importing needs a connection." />}
      {preview ? null : (
        <ListSource pasted={pasted} onPaste={setPasted} onPick={job.check} disabled={cannotCall} />
      )}
      {preview?.report.questions.length === 0 ? <ImportSummary report={preview.report} /> : null}
      {preview && !isStored ? (
        <ImportQuestions preview={preview} onAnswer={job.answer} disabled={step !== undefined} />
      ) : null}
      {preview?.report.questions.length === 0 ? <ImportProblems report={preview.report} /> : null}
      {preview && !isStored ? (
        <Button label="Start over" weight="plain" disabled={!!step} onPress={job.startOver} />
      ) : null}
    </Screen>
  );
}

export function ImportScreen(): ReactElement {
  const { role } = useEvent();
  return may(role, "importGuests") ? <Importer /> : <NotForRole title={TITLE} role={role} />;
}
