import type { EventInput } from "@event-organizer/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import {
  Button,
  DoubleTapGuard,
  Notice,
  OfflineNotice,
  ProgressBar,
  Screen,
} from "@/components/common";
import { Revealing } from "@/components/date-time/Revealing";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { keepInput } from "@/services/kept-input";
import { CopyPicker } from "./CopyPicker";
import { DetailsStep } from "./DetailsStep";
import { type Draft, joinedDraft } from "./draft";
import { DraftKeeper } from "./DraftKeeper";
import { Overtaken } from "./event-saver";
import { NextFooter, Options, SaveFooter } from "./Footers";
import { MoveQuestion } from "./MoveQuestion";
import { OvertakenFooter, OvertakenQuestion } from "./OvertakenQuestion";
import { PosterStep } from "./PosterStep";
import { ReviewStep } from "./ReviewStep";
import { eventFormSchema } from "./schema";
import { TicketsStep } from "./TicketsStep";
import { useSaveEvent } from "./use-save-event";
import { type Step, STEPS, stepWith, useSteps } from "./use-steps";
import { type EventValues, pickedPoster } from "./values";
import { keptStatus, toVersion, type Version } from "./version";

export interface Opening {
  draft: Draft;
  /** `kept`: typed earlier on this phone. `joined`: merged with someone else's changes. */
  origin: "fresh" | "kept" | "joined";
}

interface EventFormProps extends Opening {
  storageKey: string;
  onJoined: (draft: Draft) => void;
  onStartOver: () => void;
}

function firstStep({ draft, origin }: Opening): Step {
  if (origin !== "joined") return "Details";
  const { error } = eventFormSchema(draft.original).safeParse(draft.values);
  return stepWith(error?.issues.map(({ path }) => path[0]) ?? []);
}

export function EventForm({
  draft,
  origin,
  storageKey,
  onJoined,
  onStartOver,
}: EventFormProps): ReactElement {
  const { eventId, original } = draft;
  const navigation = useNavigation();
  const schema = eventFormSchema(original);
  const form = useForm<EventValues, unknown, EventInput>({
    defaultValues: draft.values,
    resolver: zodResolver(schema),
  });
  const saving = useSaveEvent(draft, () => keepInput(storageKey, null));
  const { unanswered, error } = saving;
  const steps = useSteps(form, () => firstStep({ draft, origin }), saving);
  const { step, moved, scrollRef } = steps;
  const isUnsaved = form.formState.isDirty || origin !== "fresh" || unanswered.length > 0;
  useLeaveGuard(
    isUnsaved && !saving.isBusy,
    {
      title: original ? "Discard your changes?" : "Discard this event?",
      message: `What you entered here ${unanswered.length > 0 ? "may not have" : "has not"} been saved.`,
    },
    storageKey
  );

  const values = form.getValues();
  const versionAs = (status: Version["status"]): Version =>
    toVersion({ ...schema.parse(values), status }, values.poster?.id ?? null);

  function save(status: Version["status"]): void {
    const { copiedFromId } = values;
    saving.run({ version: versionAs(status), picked: pickedPoster(values), copiedFromId });
  }

  function content(): ReactElement {
    if (error instanceof Overtaken) return <OvertakenQuestion overtaken={error} />;
    if (moved) return <MoveQuestion types={values.ticketTypes} moved={moved} />;
    if (step === "Details") return <DetailsStep />;
    if (step === "Tickets") return <TicketsStep original={original} />;
    if (step === "Poster") return <PosterStep />;
    const version = versionAs(keptStatus(original));
    return (
      <ReviewStep
        original={original}
        version={version}
        poster={values.poster}
        onChange={steps.goTo}
      />
    );
  }

  function footer(): ReactElement {
    if (error instanceof Overtaken) {
      return (
        <OvertakenFooter
          overtaken={error}
          onChoose={(side) => onJoined(joinedDraft(error, side, values))}
        />
      );
    }
    if (moved) {
      const leave = { label: "Leave them", onPress: () => steps.answerMove(false) };
      const move = { label: "Move them too", onPress: () => steps.answerMove(true) };
      return <Options options={[leave, move]} />;
    }
    if (step !== "Review") return <NextFooter isBlocked={steps.isBlocked} onNext={steps.next} />;
    return <SaveFooter status={keptStatus(original)} saving={saving} onSave={save} />;
  }

  const position = STEPS.indexOf(step) + 1;
  const isAsking = moved !== null || error instanceof Overtaken;
  return (
    <FormProvider {...form}>
      <DraftKeeper {...{ storageKey, isUnsaved, eventId, original, unanswered }} />
      <Screen
        title={original ? "Edit event" : "Create event"}
        subtitle={`Step ${position} of ${STEPS.length}: ${step}`}
        onBack={steps.back ?? navigation.goBack}
        actions={<Button label="Cancel" weight="plain" size="small" onPress={navigation.goBack} />}
        scrollRef={scrollRef}
        footer={<DoubleTapGuard key={`${step} ${isAsking}`}>{footer()}</DoubleTapGuard>}
      >
        <Revealing scrollRef={scrollRef}>
          <ProgressBar label="Steps" value={position} total={STEPS.length} />
          <OfflineNotice message="Saving needs a connection. What you enter stays here." />
          {origin === "kept" && step === "Details" ? (
            <Notice
              message="This is what you entered earlier. It has not been saved."
              action={{ label: "Start over", onPress: onStartOver }}
            />
          ) : null}
          {origin === "joined" && !isAsking ? (
            <Notice message="Your changes and theirs are joined. Check that they fit, then save." />
          ) : null}
          {step === "Details" && !original ? <CopyPicker replacesInput={isUnsaved} /> : null}
          {content()}
        </Revealing>
      </Screen>
    </FormProvider>
  );
}
