import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PrivacyLink } from "@/components/account/PrivacyLink";
import { Button, Column, DemoMark, Notice, Page, Text } from "@/components/common";
import { signIn, signInOptionsQuery } from "@/services/sign-in";
import { PROVIDER_NAMES } from "@/services/sign-in/attempt";
import { useDoorState } from "@/stores/door";
import { useSessionStore } from "@/stores/session";
import { unsentWords } from "@/utils/sync-words";
import { styles } from "./SignInScreen.styles";

const PROVIDERS = ["apple", "google"] as const;

export function SignInScreen(): ReactElement {
  const { top } = useSafeAreaInsets();
  const unsent = useDoorState(({ queues }) => unsentWords(queues));
  const busyWith = useSessionStore((state) => state.signingInWith);
  const { data: options } = useQuery(signInOptionsQuery);
  const offered = PROVIDERS.filter(
    (provider) => options?.providers.some((offer) => offer.provider === provider) ?? true
  );

  return (
    <Page>
      <View style={[styles.welcome, { paddingTop: top }]}>
        <Image source={require("@/assets/icon.png")} accessibilityLabel="" style={styles.icon} />
        <Text variant="title" role="heading" centered>
          Event Organizer
        </Text>
        <Text tone="muted" centered style={styles.promise}>
          Sales, guests, and a door scanner that works with no signal.
        </Text>
        <DemoMark />
      </View>
      <Column>
        {unsent ? (
          <Notice
            tone="warning"
            title={`${unsent} not sent yet`}
            message="Sign in as a member of the event's team to send them."
          />
        ) : null}
        {offered.map((provider) => (
          <Button
            key={provider}
            label={`Continue with ${PROVIDER_NAMES[provider]}`}
            icon={provider === "apple" ? "logo-apple" : "logo-google"}
            tone="text"
            weight={provider === "apple" ? "filled" : "outlined"}
            busy={busyWith === provider}
            disabled={busyWith !== null && busyWith !== provider}
            onPress={() => signIn(provider)}
          />
        ))}
        <Text variant="caption" tone="muted" centered>
          Use the same account as on the ticketing website.
        </Text>
        <PrivacyLink />
      </Column>
    </Page>
  );
}
