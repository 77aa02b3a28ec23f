import { formatMoney } from "@event-organizer/core";
import { type ReactElement, useState } from "react";
import type { SalesRange } from "@/api/sales";
import { Choice, Notice, OfflineNotice, Page, QueryState, Row } from "@/components/common";
import { Figure } from "@/components/sales/Figure";
import { NotificationBanner } from "@/components/sales/NotificationBanner";
import { SalesChart } from "@/components/sales/SalesChart";
import { useSales } from "@/components/sales/use-sales";
import { useEvent } from "@/hooks/use-event";
import { useIsOnline } from "@/hooks/use-is-online";
import { getDoor } from "@/stores/door";
import { formatMoment } from "@/utils/dates";
import { countOf, formatCount } from "@/utils/words";

const RANGES = [
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
] as const;

const percent = new Intl.NumberFormat(undefined, { style: "percent", maximumFractionDigits: 1 });

export function SalesScreen(): ReactElement {
  const event = useEvent();
  const isOnline = useIsOnline();
  const [range, setRange] = useState<SalesRange>(7);
  const { figures, query } = useSales(event);
  if (!figures) {
    return (
      <Page>
        <QueryState query={query} what="the sales figures" />
      </Page>
    );
  }

  const stats = figures[range];
  const age = `Figures from ${formatMoment(event, figures.readAt, getDoor().now())}.`;
  return (
    <Page>
      <OfflineNotice message={age} />
      {isOnline && query.error ? (
        <Notice
          tone="warning"
          title={age}
          message={query.error.message}
          action={{ label: "Try again", onPress: query.refetch }}
        />
      ) : null}
      <NotificationBanner isOnSale={event.status === "published"} />
      <Choice label="Range" options={RANGES} value={range} onChange={setRange} />
      <Row wrap>
        <Figure
          label="Revenue"
          value={formatMoney(stats.revenueMinor, stats.currency)}
          detail={`${formatMoney(stats.allTime.revenueMinor, stats.currency)} in all`}
          wide
        />
        <Figure
          label="Tickets sold"
          value={formatCount(stats.ticketsSold)}
          detail={`${formatCount(stats.allTime.ticketsSold)} of ${formatCount(event.capacity)} in all`}
        />
        <Figure
          label="Conversion"
          value={stats.conversion === null ? "—" : percent.format(stats.conversion)}
          detail={
            stats.conversion === null
              ? "No page visits"
              : `${countOf(stats.orders, "order")}\n${countOf(stats.pageVisits, "visit")}`
          }
        />
      </Row>
      <SalesChart days={stats.days} />
    </Page>
  );
}
