import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { Column, IconButton, Page, Pinned, Row } from "@/components/common";
import { CodeField } from "@/components/scanner/CodeField";
import { DoorNotices } from "@/components/scanner/DoorNotices";
import { DoorStatus } from "@/components/scanner/DoorStatus";
import { DoorTools } from "@/components/scanner/DoorTools";
import { VerdictBanner } from "@/components/scanner/VerdictBanner";
import { Viewfinder } from "@/components/scanner/Viewfinder";
import { useIsInView } from "@/hooks/use-is-in-view";
import { useIsKeyboardOpen } from "@/hooks/use-is-keyboard-open";
import { useScanner } from "@/hooks/use-scanner";
import type { TabRoutes } from "@/navigation/routes";
import { loadSounds } from "@/services/sounds";
import { useStyles } from "./ScanScreen.styles";

export function ScanScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const scanner = useScanner();
  const isInView = useIsInView();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [torch, setTorch] = useState(false);

  // A phone that cannot sound still scans.
  useEffect(() => void loadSounds().catch(() => {}), []);

  return (
    <Page scroll={false}>
      <Pinned>
        {isKeyboardOpen ? null : <DoorStatus />}
        <VerdictBanner last={scanner.last} />
        <ScrollView contentContainerStyle={styles.stage} keyboardShouldPersistTaps="handled">
          {isInView ? (
            <Viewfinder onSight={scanner.sight} torch={torch} onTorch={setTorch} />
          ) : null}
        </ScrollView>
        {isKeyboardOpen ? null : <DoorNotices />}
        <View style={styles.controls}>
          <Row gap="xs">
            <Column grow>
              <CodeField onCode={scanner.submit} />
            </Column>
            <IconButton
              icon="search-outline"
              label="Find a guest"
              onPress={() => navigation.navigate("Guests")}
            />
          </Row>
          {isKeyboardOpen ? null : <DoorTools />}
        </View>
      </Pinned>
    </Page>
  );
}
