import { type Event, formatMoney } from "@event-organizer/core";
import type { ReactElement } from "react";
import type { SalesRange } from "@/api/sales";
import { QueryState, Row } from "@/components/common";
import { countOf, formatCount } from "@/utils/words";
import { Figure } from "./Figure";
import { FiguresAge } from "./FiguresAge";
import { SalesChart } from "./SalesChart";
import { useSales } from "./use-sales";

const percent = new Intl.NumberFormat(undefined, { style: "percent", maximumFractionDigits: 1 });
const smallPercent = new Intl.NumberFormat(undefined, {
  style: "percent",
  maximumSignificantDigits: 2,
});

function conversionWords(conversion: number | null): string {
  if (conversion === null) return "—";
  return (conversion < 0.01 ? smallPercent : percent).format(conversion);
}

export function SalesFigures({ event, range }: { event: Event; range: SalesRange }): ReactElement {
  const { figures, query } = useSales(event);
  if (!figures) return <QueryState query={query} what="the sales figures" />;

  const stats = figures[range];
  return (
    <>
      <FiguresAge readAt={figures.readAt} query={query} />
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
          value={conversionWords(stats.conversion)}
          detail={
            stats.conversion === null
              ? "No page visits"
              : `${countOf(stats.orders, "order")}\n${countOf(stats.pageVisits, "visit")}`
          }
        />
      </Row>
      <SalesChart days={stats.days} />
    </>
  );
}
