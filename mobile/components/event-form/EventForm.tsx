import type { Event, EventInput } from "@event-organizer/core";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import {
  Button,
  Column,
  DoubleTapGuard,
  Notice,
  OfflineNotice,
  ProgressBar,
  Row,
  Screen,
  Text,
} from "@/components/common";
import { Revealing } from "@/components/date-time/Revealing";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { CopyPicker } from "./CopyPicker";
import { DetailsStep } from "./DetailsStep";
import { PosterStep } from "./PosterStep";
import { ReviewStep } from "./ReviewStep";
import { eventFormSchema } from "./schema";
import { TicketsStep } from "./TicketsStep";
import { keptStatus, useSaveEvent } from "./use-save-event";
import { STEPS, useSteps } from "./use-steps";
import type { EventValues } from "./values";

interface EventFormProps {
  /** The event being edited, as it was when the form opened. */
  original: Event | null;
  defaultValues: EventValues;
}

export function EventForm({ original, defaultValues }: EventFormProps): ReactElement {
  const navigation = useNavigation();
  const schema = eventFormSchema(original);
  const form = useForm<EventValues, unknown, EventInput>({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const { step, isBlocked, scrollRef, goTo, back, next } = useSteps(form);
  const { isDirty } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty, {
    title: original ? "Discard your changes?" : "Discard this event?",
    message: "What you entered here has not been saved.",
  });
  const save = useSaveEvent(original, allowLeaving);

  function saveButton(label: string, status: EventInput["status"], isMain: boolean): ReactElement {
    const values = form.getValues();
    const isPressed = save.isBusy && save.input?.input.status === status;
    return (
      <Column grow>
        <Button
          label={label}
          weight={isMain ? "filled" : "outlined"}
          busy={isPressed}
          disabled={save.isBusy && !isPressed}
          onPress={() =>
            save.run({ input: { ...schema.parse(values), status }, poster: values.poster })
          }
        />
      </Column>
    );
  }

  const footer =
    step === "Review" ? (
      <DoubleTapGuard>
        {save.error ? (
          <Notice tone="danger" title="Not saved" message={save.error.message} />
        ) : null}
        {keptStatus(original) === "draft" ? (
          <Row>
            {saveButton("Save draft", "draft", false)}
            {saveButton("Publish", "published", true)}
          </Row>
        ) : (
          <Row>{saveButton("Save changes", keptStatus(original), true)}</Row>
        )}
      </DoubleTapGuard>
    ) : (
      <DoubleTapGuard key={step}>
        {isBlocked ? (
          <Text variant="caption" tone="danger" centered>
            Check the marked fields to go on.
          </Text>
        ) : null}
        <Button label="Next" onPress={next} />
      </DoubleTapGuard>
    );

  const position = STEPS.indexOf(step) + 1;
  return (
    <FormProvider {...form}>
      <Screen
        title={original ? "Edit event" : "Create event"}
        subtitle={`Step ${position} of ${STEPS.length}: ${step}`}
        onBack={position === 1 ? navigation.goBack : back}
        actions={<Button label="Cancel" weight="plain" size="small" onPress={navigation.goBack} />}
        scrollRef={scrollRef}
        footer={footer}
      >
        <Revealing scrollRef={scrollRef}>
          <ProgressBar label="Steps" value={position} total={STEPS.length} />
          <OfflineNotice message="Saving needs a connection. What you enter stays here." />
          {step === "Details" && !original ? <CopyPicker replacesInput={isDirty} /> : null}
          {step === "Details" ? <DetailsStep /> : null}
          {step === "Tickets" ? <TicketsStep original={original} /> : null}
          {step === "Poster" ? <PosterStep original={original} /> : null}
          {step === "Review" ? (
            <ReviewStep
              original={original}
              input={schema.parse(form.getValues())}
              onChange={goTo}
            />
          ) : null}
        </Revealing>
      </Screen>
    </FormProvider>
  );
}
