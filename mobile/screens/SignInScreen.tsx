import type { Provider, SignInOptions } from "@event-organizer/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createSession, readSignInOptions } from "@/api/accounts";
import { Button, Column, DemoMark, Notice, Page, Text } from "@/components/common";
import { PROVIDER_NAMES, proveIdentity } from "@/services/identity";
import { beginSession, rememberDemo } from "@/services/session";
import { usePendingTotal } from "@/stores/door";
import { showError } from "@/stores/toast";
import { countOf } from "@/utils/words";
import { styles } from "./SignInScreen.styles";

const PROVIDERS = ["apple", "google"] as const;

async function loadOptions(): Promise<SignInOptions> {
  const options = await readSignInOptions();
  await rememberDemo(options.demo);
  return options;
}

export function SignInScreen(): ReactElement {
  const { top } = useSafeAreaInsets();
  const pending = usePendingTotal();
  // Loaded ahead, because a browser blocks a window that opens long after the tap.
  const { data: options } = useQuery({ queryKey: ["sign-in-options"], queryFn: loadOptions });
  const signIn = useMutation({
    async mutationFn(provider: Provider) {
      const proof = await proveIdentity(options ?? (await loadOptions()), provider);
      if (proof) await beginSession(await createSession(proof));
    },
    onError: showError,
  });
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
        {pending > 0 ? (
          <Notice
            tone="warning"
            title={`${countOf(pending, "scan")} not sent yet`}
            message="Sign in as a member of the event's team to send them."
          />
        ) : null}
        {offered.map((provider) => (
          <Button
            key={provider}
            label={`Continue with ${PROVIDER_NAMES[provider]}`}
            icon={`logo-${provider}`}
            tone="text"
            weight={provider === "apple" ? "filled" : "outlined"}
            busy={signIn.isPending && signIn.variables === provider}
            disabled={signIn.isPending && signIn.variables !== provider}
            onPress={() => signIn.mutate(provider)}
          />
        ))}
        <Text variant="caption" tone="muted" centered>
          Use the same account as on the ticketing website.
        </Text>
      </Column>
    </Page>
  );
}
