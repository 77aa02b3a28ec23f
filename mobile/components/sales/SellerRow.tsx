import { formatMoney, type Seller } from "@event-organizer/core";
import type { ReactElement } from "react";
import { countOf, joinParts } from "@/utils/words";
import { AmountRow } from "./AmountRow";

type Cash = Pick<Seller, "tickets" | "soldMinor" | "refundedMinor">;

interface SellerRowProps {
  title: string;
  cash: Cash;
  currency: string;
}

/** Its amount is the cash that the seller should hold. */
export function SellerRow({ title, cash, currency }: SellerRowProps): ReactElement {
  const { tickets, soldMinor, refundedMinor } = cash;
  const detail = joinParts(
    tickets > 0 && `${countOf(tickets, "ticket")} for ${formatMoney(soldMinor, currency)}`,
    refundedMinor > 0 ? `${formatMoney(refundedMinor, currency)} refunded` : null
  );
  return <AmountRow {...{ title, detail, currency }} minor={soldMinor - refundedMinor} />;
}
