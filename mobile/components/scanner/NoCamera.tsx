import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Linking, Platform, ScrollView } from "react-native";
import { Button, Row, Text } from "@/components/common";
import { useEvent } from "@/hooks/use-event";
import { useStyles } from "./NoCamera.styles";

const WHY = "It is needed to read QR codes.";
const HOW = Platform.select({
  // A page cannot open the browser's settings.
  web: "Allow it in the site settings, beside the address bar.",
  default: "Allow it to start scanning.",
});

interface NoCameraProps {
  /** `blocked`: only the system's settings can allow it now. */
  reason: "denied" | "blocked" | "failed";
  onRetry: () => void;
}

export function NoCamera({ reason, onRetry }: NoCameraProps): ReactElement {
  const styles = useStyles();
  const { id: eventId } = useEvent();
  const navigation = useNavigation();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.panel}>
      <Text variant="strong" role="heading" centered>
        {reason === "failed" ? "The camera did not start" : "Camera access is off"}
      </Text>
      <Text variant="caption" tone="muted" centered>
        {reason === "failed" ? "Close any other app that is using it." : `${WHY} ${HOW}`}
      </Text>
      <Row wrap style={styles.actions}>
        {reason === "blocked" ? (
          <Button label="Open settings" size="small" onPress={() => void Linking.openSettings()} />
        ) : (
          <Button label="Try again" size="small" onPress={onRetry} />
        )}
        <Button
          label="Search guests"
          icon="search-outline"
          size="small"
          weight="outlined"
          onPress={() => navigation.navigate("EventHome", { eventId, screen: "Guests" })}
        />
      </Row>
    </ScrollView>
  );
}
