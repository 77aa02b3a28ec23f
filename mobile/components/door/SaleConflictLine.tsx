import { formatMoney, type SaleConflictKind, type Ticket } from "@event-organizer/core";
import type { ReactElement } from "react";
import { Column, Icon, Row, Text } from "@/components/common";
import { exactMoment, memberName, type Scene } from "@/utils/door-words";
import { joinParts } from "@/utils/words";

export const SALE_CONFLICT_NAMES: Record<SaleConflictKind, string> = {
  soldPastCapacity: "Sold past capacity",
  soldAtAnotherPrice: "Sold at another price",
  soldWithoutPermission: "Sold without permission",
  sellerUnverified: "Seller not verified",
};

export function SaleConflictLine(props: { scene: Scene; ticket: Ticket }): ReactElement | null {
  const { scene, ticket } = props;
  const { saleConflict: sale, amountPaidMinor: minor } = ticket;
  if (!sale) return null;
  const verb = sale.kinds.includes("sellerUnverified") ? "Sent" : "Sold";
  return (
    <Row gap="md">
      <Icon name="cash-outline" tone="muted" />
      <Column grow>
        <Text variant="label" tabular>
          {joinParts(
            exactMoment(scene, ticket.issuedAt),
            `${verb} by ${memberName(scene, sale.sellerId) ?? "a former member"}`,
            minor !== null && formatMoney(minor, ticket.currency)
          )}
        </Text>
      </Column>
    </Row>
  );
}
