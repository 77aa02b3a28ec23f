import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Button } from "@/components/common";
import { signInOptionsQuery } from "@/services/sign-in";
import { showError } from "@/stores/toast";

export function PrivacyLink(): ReactElement | null {
  const url = useQuery(signInOptionsQuery).data?.privacyUrl;
  if (!url) return null;
  return (
    <Button
      label="Privacy policy"
      weight="plain"
      size="small"
      onPress={() => Linking.openURL(url).catch(showError)}
    />
  );
}
