import { type ReactElement, useState } from "react";
import type { SalesRange } from "@/api/sales";
import { Choice, Page } from "@/components/common";
import { NotificationBanner } from "@/components/sales/NotificationBanner";
import { SalesFigures } from "@/components/sales/SalesFigures";
import { TakingsView } from "@/components/sales/TakingsView";
import { useEvent } from "@/hooks/use-event";

const VIEWS = [
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
  { value: "takings", label: "Takings" },
] as const;

export function SalesScreen(): ReactElement {
  const event = useEvent();
  const [view, setView] = useState<SalesRange | "takings">(7);
  return (
    <Page>
      <NotificationBanner isOnSale={event.status === "published"} />
      <Choice label="Figures to show" options={VIEWS} value={view} onChange={setView} />
      {view === "takings" ? (
        <TakingsView event={event} />
      ) : (
        <SalesFigures event={event} range={view} />
      )}
    </Page>
  );
}
