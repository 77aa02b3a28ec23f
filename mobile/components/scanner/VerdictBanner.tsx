import { SECOND } from "@event-organizer/core";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { Animated, Platform, Pressable, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { Icon, type IconName, Text } from "@/components/common";
import { useEvent, useOpenEvent } from "@/hooks/use-event";
import { useIsOnline } from "@/hooks/use-is-online";
import type { LastScan, Scanner } from "@/hooks/use-scanner";
import { cameraColors, type Signal, signalColors } from "@/theme";
import type { Banner } from "@/utils/banner";
import { formatTime } from "@/utils/dates";
import { styles } from "./VerdictBanner.styles";

const ICONS: Record<Signal, IconName> = {
  green: "checkmark-circle",
  yellow: "time",
  red: "close-circle",
  none: "hourglass",
};
/** A green left standing would pass the next guest, whose code was never read. */
const LIT_MS = 8 * SECOND;
const FLASH_MS = 220;
/** Tall enough for any verdict, so that the camera does not move under a guest's hand. */
const LEAST_HEIGHT = 152;
const SHARE_OF_SCREEN = 0.24;

interface WordsProps extends Omit<Banner, "signal"> {
  icon: IconName;
  ink: string;
  /** Set in the verdict's size. */
  loud?: boolean;
}

function Words({ icon, ink, loud, word, subject, detail }: WordsProps): ReactElement {
  const color = { color: ink };
  return (
    <>
      <View style={styles.headline}>
        <Icon name={icon} size={loud ? 44 : 26} color={ink} />
        <Text
          variant={loud ? "verdict" : "heading"}
          maxFontSizeMultiplier={loud ? 1 : undefined}
          style={[styles.word, color]}
        >
          {word}
        </Text>
      </View>
      {subject ? (
        <Text
          variant={loud ? "heading" : "body"}
          numberOfLines={1}

          style={color}
        >
          {subject}
        </Text>
      ) : null}
      <Text
        variant={loud ? "strong" : "body"}
        numberOfLines={3}

        style={color}
      >
        {detail}
      </Text>
    </>
  );
}

function Waiting(): ReactElement {
  const isReady = useOpenEvent((open) => open.ready);
  const hasPart = useOpenEvent((open) => !!open.download?.loaded);
  const isOnline = useIsOnline();
  const [word, detail] = isReady
    ? ["Ready to scan", "The ticket list is on this phone."]
    : isOnline || hasPart
      ? ["Getting the ticket list", "Stay connected until it is complete."]
      : ["No ticket list on this phone", "Connect once to download it."];
  const icon = isReady ? "qr-code-outline" : "hourglass-outline";
  return <Words {...{ icon, word, detail }} subject={null} ink={cameraColors.ink} />;
}

/** Two greens in a row would otherwise look like one. */
function Flash({ scan }: { scan: LastScan }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    opacity.setValue(0.5);
    const useNativeDriver = Platform.OS !== "web";
    Animated.timing(opacity, { toValue: 0, duration: FLASH_MS, useNativeDriver }).start();
  }, [opacity, scan]);
  return <Animated.View style={[styles.flash, { opacity }]} />;
}

export function VerdictBanner({ last }: Pick<Scanner, "last">): ReactElement {
  const event = useEvent();
  const navigation = useNavigation();
  const height = Math.max(LEAST_HEIGHT, useWindowDimensions().height * SHARE_OF_SCREEN);
  const scan = useStore(last);
  const [faded, setFaded] = useState<LastScan | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setFaded(scan), LIT_MS);
    return () => clearTimeout(timer);
  }, [scan]);

  const isLit = scan !== null && scan !== faded;
  const { ground, ink } = isLit ? signalColors[scan.banner.signal] : cameraColors;
  const guestId = scan?.guestId;

  return (
    <View
      role="alert"
      testID="verdict"
      style={[
        { backgroundColor: ground },
        scan ? { minHeight: height } : [styles.yielding, { height }],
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
          <Text variant="caption" style={{ color: ink }}>
            Last scan, {formatTime(event, scan.at)}
          </Text>
        ) : null}
        {scan ? (
          <Words
            {...scan.banner}
            icon={ICONS[scan.banner.signal]}
            ink={ink}
            loud={isLit && scan.banner.signal !== "none"}
          />
        ) : (
          <Waiting />
        )}
      </Pressable>
      {scan ? <Flash scan={scan} /> : null}
    </View>
  );
}
