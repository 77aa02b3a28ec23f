import { type EventInput, hasPrice } from "@event-organizer/core";
import { insertMany } from "../db/bulk";
import type { Db, TicketTypeRow, WaveRow } from "../db/tables";
import { newId } from "../ids";
import { keepRemovedTypes } from "./removed-types";
import type { StockedType } from "./view";

type TypeInput = EventInput["ticketTypes"][number];

type DoorRules = Pick<TicketTypeRow, "admits" | "reentry" | "soldAtDoor">;

function doorRules(input: TypeInput, before: DoorRules | undefined): DoorRules {
  return {
    admits: input.admits ?? before?.admits ?? "once",
    reentry: (input.reentry ?? before?.reentry) ? 1 : 0,
    soldAtDoor: (input.soldAtDoor ?? before?.soldAtDoor ?? hasPrice(input)) ? 1 : 0,
  };
}

/** Replaces the event's types and waves. Those that `stock` has under the same id keep their counts. */
export async function saveTicketTypes(
  db: Db,
  eventId: string,
  inputs: TypeInput[],
  stock: StockedType[]
): Promise<void> {
  const waves: WaveRow[] = [];
  const types = inputs.map((input, position): TicketTypeRow => {
    const id = input.id ?? newId();
    const before = stock.find((type) => type.id === id);
    input.waves.forEach((wave, order) =>
      waves.push({
        eventId,
        id: wave.id ?? newId(),
        ticketTypeId: id,
        position: order,
        priceMinor: wave.priceMinor,
        endsAt: wave.endsAt ?? null,
        quantityLimit: wave.quantityLimit ?? null,
        sold: before?.waves.find((known) => known.id === wave.id)?.sold ?? 0,
      })
    );
    return {
      eventId,
      id,
      position,
      name: input.name,
      capacity: input.capacity,
      validDates: JSON.stringify([...new Set(input.validDates)].sort()),
      ...doorRules(input, before),
      sold: before?.sold ?? 0,
      arrived: before?.arrived ?? 0,
      total: before?.total ?? 0,
    };
  });
  await keepRemovedTypes(
    db,
    eventId,
    stock.filter(({ id }) => !types.some((type) => type.id === id))
  );
  await db.deleteFrom("waves").where("eventId", "=", eventId).execute();
  await db.deleteFrom("ticketTypes").where("eventId", "=", eventId).execute();
  await insertMany(db, "ticketTypes", types);
  await insertMany(db, "waves", waves);
}
