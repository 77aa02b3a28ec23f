import type { Event } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Card } from "@/components/common";
import { type Cash, SellerRow } from "./SellerRow";
import { useTakings } from "./use-takings";

const NO_CASH: Cash = { tickets: 0, soldMinor: 0, refundedMinor: 0 };

/** The signed-in member's cash as the server knows it. It shows once they have handled any. */
export function OwnCash({ event }: { event: Event }): ReactElement | null {
  const [cash = NO_CASH] = useTakings(event, { own: true }).data?.sellers ?? [];
  if (cash.tickets === 0 && cash.refundedMinor === 0) return null;
  return (
    <Card rows testID="own-cash">
      <SellerRow title="Your cash" cash={cash} currency={event.currency} />
    </Card>
  );
}
