import { SECOND } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactElement, useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { type IconName, TapShield, Text } from "@/components/common";
import { useBannerHeight } from "@/hooks/use-banner-height";
import { useEvent, useOpenEvent } from "@/hooks/use-event";
import { useIsOnline } from "@/hooks/use-is-online";
import { type LastScan, type Scanner, useGate, useIsSearching } from "@/hooks/use-scanner";
import type { Finder } from "@/services/finder";
import { useAppParts } from "@/stores/app-parts";
import { cameraColors, type Signal, signalColors } from "@/theme";
import { formatTime } from "@/utils/dates";
import { BannerWords } from "./BannerWords";
import { OrderLine } from "./OrderLine";
import { UndoWatch } from "./UndoWatch";
import { styles } from "./VerdictBanner.styles";

const ICONS: Record<Signal, IconName> = {
  green: "checkmark-circle",
  yellow: "time",
  red: "close-circle",
  out: "exit",
  none: "hourglass",
};
/** A dead code must not lead to the live tickets of its order. */
const WITH_ORDER: Signal[] = ["green", "yellow", "out"];
/** A green left standing would pass the next guest, whose code was never read. */
const LIT_MS = 8 * SECOND;
const FLASH_MS = 100;

function Waiting({ scanner }: { scanner: Scanner }): ReactElement {
  const isReady = useOpenEvent((open) => open.ready);
  const hasPart = useOpenEvent((open) => !!open.download?.loaded);
  const isOut = useGate(scanner).direction === "out";
  const isOnline = useIsOnline();
  const hasDecoder = useAppParts((parts) => parts.hasDecoder);
  const [word, detail] = isReady
    ? hasDecoder
      ? isOut
        ? ["Ready to scan out", "For guests who are leaving. It lets no one in."]
        : ["Ready to scan", "The ticket list is on this phone."]
      : ["Getting the code reader", "Names and typed codes work already."]
    : isOnline || hasPart
      ? ["Getting the ticket list", "Stay connected until it is complete."]
      : ["No ticket list on this phone", "Connect once to download it."];
  const icon = isReady && hasDecoder ? "qr-code-outline" : "hourglass-outline";
  return <BannerWords {...{ icon, word, detail }} subject={null} colors={cameraColors} />;
}

/** Two greens in a row would otherwise look like one. */
function Flash(): ReactElement | null {
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), FLASH_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver ? null : <View style={styles.flash} />;
}

/** Until the time is up, or someone starts to look for the next guest. */
function useIsLit(scan: LastScan | null, { state }: Finder): boolean {
  const number = scan?.number;
  const [faded, setFaded] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setFaded(number), LIT_MS);
    const unsubscribe = state.subscribe(({ query }, before) => {
      if (query && query !== before.query) setFaded(number);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [number, state]);
  return number !== faded;
}

export function VerdictBanner({ scanner }: { scanner: Scanner }): ReactElement {
  const event = useEvent();
  const navigation = useNavigation();
  const height = useBannerHeight();
  const scan = useStore(scanner.last);
  const isLit = useIsLit(scan, scanner.finder);
  const isSearching = useIsSearching(scanner);

  const colors = scan && isLit ? signalColors[scan.banner.signal] : cameraColors;
  const guestId = scan?.guestId;
  const mayBringOthers = scan && WITH_ORDER.includes(scan.banner.signal);

  return (
    <View
      role="alert"
      testID="verdict"
      style={[
        { backgroundColor: colors.ground },
        scan ? { minHeight: height } : [styles.yielding, { height }],
        isSearching && !isLit && styles.hidden,
      ]}
    >
      <Pressable
        role={guestId ? "button" : undefined}
        accessibilityHint="Opens the guest"
        disabled={!guestId}
        onPress={() =>
          guestId && navigation.navigate("GuestDetail", { eventId: event.id, guestId })
        }
        style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
      >
        {scan && !isLit ? (
          <Text variant="caption" style={{ color: colors.ink }}>
            Last scan, {formatTime(event, scan.at)}
          </Text>
        ) : null}
        {scan ? (
          <BannerWords
            {...scan.banner}
            icon={ICONS[scan.banner.signal]}
            colors={colors}
            loud={isLit && scan.banner.signal !== "none"}
          />
        ) : (
          <Waiting scanner={scanner} />
        )}
      </Pressable>
      {scan ? (
        <Fragment key={scan.number}>
          {guestId && mayBringOthers ? (
            <OrderLine guestId={guestId} number={scan.number} colors={colors} scanner={scanner} />
          ) : null}
          {guestId && scan.scanId ? (
            <UndoWatch last={scanner.last} guestId={guestId} scanId={scan.scanId} />
          ) : null}
          <TapShield patient />
          <Flash />
        </Fragment>
      ) : null}
    </View>
  );
}
