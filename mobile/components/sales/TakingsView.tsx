import { type Event, formatMoney, type SaleChannel } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Button, Card, Labelled, QueryState, Row, Text } from "@/components/common";
import { UnsyncedDoorsNotice } from "@/components/messages/UnsyncedDoorsNotice";
import { useAction } from "@/hooks/use-action";
import { useIsOnline } from "@/hooks/use-is-online";
import { exportTickets } from "@/services/export-tickets";
import { countOf, formatCount } from "@/utils/words";
import { AmountRow } from "./AmountRow";
import { Figure } from "./Figure";
import { FiguresAge } from "./FiguresAge";
import { SellerRow } from "./SellerRow";
import { useTakings } from "./use-takings";

const CHANNEL_NAMES: Record<SaleChannel, string> = {
  online: "Online",
  cash: "Cash",
  import: "Imported",
  invitation: "Invitations",
};

const ALWAYS_SHOWN: SaleChannel[] = ["online", "cash"];

export function TakingsView({ event }: { event: Event }): ReactElement {
  const isOnline = useIsOnline();
  const query = useTakings(event);
  const save = useAction(() => exportTickets(event));
  if (!query.data?.totals) return <QueryState query={query} what="the takings" />;

  const { currency, sellers, totals, readAt } = query.data;
  const channels = totals.channels.filter(
    ({ channel, tickets }) => tickets > 0 || ALWAYS_SHOWN.includes(channel)
  );
  return (
    <>
      <FiguresAge readAt={readAt} query={query} />
      <UnsyncedDoorsNotice
        title="Some sales and check-ins may be missing"
        advice="Let these doors sync before you count."
      />
      <Row wrap>
        <Figure
          label="Revenue in all"
          value={formatMoney(totals.revenueMinor, currency)}
          detail="After refunds"
          wide
        />
      </Row>
      <Card rows>
        {channels.map(({ channel, tickets, revenueMinor }) => (
          <AmountRow
            key={channel}
            title={CHANNEL_NAMES[channel]}
            detail={countOf(tickets, "ticket")}
            minor={revenueMinor}
            currency={currency}
          />
        ))}
      </Card>
      <Labelled label="By ticket type">
        <Card rows>
          {totals.ticketTypes.map(({ id, name, sold, arrived, revenueMinor }) => (
            <AmountRow
              key={id}
              title={name}
              detail={`${formatCount(sold)} sold, ${formatCount(arrived)} arrived`}
              minor={revenueMinor}
              currency={currency}
            />
          ))}
        </Card>
      </Labelled>
      <Labelled label="Cash by seller">
        {sellers.length === 0 ? (
          <Text tone="muted">No one has sold for cash.</Text>
        ) : (
          <Card rows>
            {sellers.map((seller) => (
              <SellerRow
                key={seller.userId}
                title={seller.displayName}
                cash={seller}
                currency={currency}
              />
            ))}
          </Card>
        )}
      </Labelled>
      <Button
        label="Export tickets (CSV)"
        icon="download-outline"
        weight="outlined"
        disabled={!isOnline}
        busy={save.isBusy}
        onPress={save.run}
      />
    </>
  );
}
