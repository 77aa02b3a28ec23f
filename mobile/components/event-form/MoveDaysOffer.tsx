import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { Notice } from "@/components/common";
import { dateOf } from "@/components/date-time/wall-time";
import { countOf } from "@/utils/words";
import { daysMoved, type EventValues, shiftDates } from "./values";

export function MoveDaysOffer(): ReactElement | null {
  const { control, setValue } = useFormContext<EventValues>();
  const [startsAt, daysChosenFor, ticketTypes] = useWatch({
    control,
    name: ["startsAt", "daysChosenFor", "ticketTypes"],
  });
  const days = daysMoved({ startsAt, daysChosenFor, ticketTypes });
  if (days === 0) return null;

  function move(): void {
    ticketTypes.forEach(({ validDates }, index) =>
      setValue(`ticketTypes.${index}.validDates`, shiftDates(validDates, days))
    );
    setValue("daysChosenFor", dateOf(startsAt));
  }

  return (
    <Notice
      tone="warning"
      title={`The event moved ${countOf(Math.abs(days), "day")} ${days > 0 ? "later" : "earlier"}`}
      message="Tickets for certain days still name the old dates."
      action={{ label: "Move them too", onPress: move }}
    />
  );
}
