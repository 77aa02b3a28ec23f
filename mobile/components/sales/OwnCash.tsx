import type { Event } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Card } from "@/components/common";
import { useIsOnline } from "@/hooks/use-is-online";
import { useLocal } from "@/hooks/use-local";
import { SellerRow } from "./SellerRow";
import { useTakings } from "./use-takings";

/** The user's cash as the server knows it, or else this phone's. It shows once there is any. */
export function OwnCash({ event }: { event: Event }): ReactElement | null {
  const isOnline = useIsOnline();
  const takings = useTakings(event, { own: true });
  const here = useLocal(["phone-cash", event.id], (door) => door.phoneCash(event.id)).data;
  const sellers = isOnline && !takings.error ? takings.data?.sellers : undefined;
  const rows = [
    sellers
      ? { title: "Your cash", cash: sellers[0] }
      : { title: "Your cash on this phone", cash: here?.all },
    { title: sellers ? "Still to be sent" : "Of that, still to be sent", cash: here?.pending },
    { title: "Refused by the server", cash: here?.rejected },
  ].flatMap(({ title, cash }) => {
    const whole = { tickets: 0, soldMinor: 0, refundedMinor: 0, ...cash };
    return whole.tickets > 0 || whole.refundedMinor > 0 ? { title, cash: whole } : [];
  });
  if (rows.length === 0) return null;
  return (
    <Card rows testID="own-cash">
      {rows.map((row) => (
        <SellerRow key={row.title} {...row} currency={event.currency} />
      ))}
    </Card>
  );
}
