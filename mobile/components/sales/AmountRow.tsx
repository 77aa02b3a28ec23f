import { formatMoney } from "@event-organizer/core";
import type { ReactElement } from "react";
import { ListRow, Text } from "@/components/common";

interface AmountRowProps {
  title: string;
  detail: string;
  minor: number;
  currency: string;
}

export function AmountRow({ title, detail, minor, currency }: AmountRowProps): ReactElement {
  const amount = (
    <Text variant="strong" tabular>
      {formatMoney(minor, currency)}
    </Text>
  );
  return <ListRow testID="amount-row" title={title} detail={detail} trailing={amount} />;
}
