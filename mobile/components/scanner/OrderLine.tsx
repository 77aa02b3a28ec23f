import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Row, Text } from "@/components/common";
import { useAction } from "@/hooks/use-action";
import { useEvent } from "@/hooks/use-event";
import { useLocal } from "@/hooks/use-local";
import { type Scanner, useGate } from "@/hooks/use-scanner";
import { confirm } from "@/stores/confirm";
import { getDoor } from "@/stores/door";
import { palettes } from "@/theme";
import { splitOrder } from "@/utils/order";
import { formatCount } from "@/utils/words";
import type { BannerColors } from "./BannerWords";
import { styles } from "./OrderLine.styles";

/** More than this seldom arrive together, and each would have to be undone by itself. */
const MOST_WITHOUT_ASKING = 10;

interface OrderLineProps {
  guestId: string;
  /** Of the banner, which is read anew for each. */
  number: number;
  colors: BannerColors;
  scanner: Scanner;
}

/** Read after the verdict is shown, so that no guest waits for it. */
export function OrderLine({
  guestId,
  number,
  colors,
  scanner,
}: OrderLineProps): ReactElement | null {
  const event = useEvent();
  const { data: guest } = useLocal(["order", event.id, guestId, number], (door) =>
    door.guest(event.id, guestId)
  );
  const gate = useGate(scanner);
  const moment = { event, now: getDoor().now() };
  const { next, inside, total } = splitOrder(guest?.tickets ?? [], moment, gate);
  const count = formatCount(next.length);
  const others = `the other ${next.length === 1 ? "one" : count}`;
  const label = gate.direction === "in" ? `Admit ${others}` : `Let ${others} out`;

  const admit = useAction(async () => {
    const question = {
      title: `${label}?`,
      message: `That is all the rest of ${guest?.name}'s order.`,
      confirmLabel: gate.direction === "in" ? `Admit ${count}` : `Let ${count} out`,
    };
    if (next.length <= MOST_WITHOUT_ASKING || (await confirm(question)))
      await scanner.checkIn(next);
  });

  if (total < 2) return null;
  return (
    <Row style={styles.line}>
      <Text variant="heading" tabular style={[styles.count, { color: colors.ink }]}>
        {formatCount(inside)} of {formatCount(total)} in
      </Text>
      {next.length > 0 ? (
        <Pressable
          role="button"
          disabled={admit.isBusy}
          onPress={() => admit.run()}
          style={({ pressed }) => [
            styles.admit,
            { backgroundColor: palettes.light.card },
            pressed && styles.pressed,
          ]}
        >
          <Text variant="strong" centered style={{ color: palettes.light.text }}>
            {label}
          </Text>
        </Pressable>
      ) : null}
    </Row>
  );
}
