import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { Column, IconButton, Page, Pinned, Row } from "@/components/common";
import { CodeField } from "@/components/scanner/CodeField";
import { DoorNotices } from "@/components/scanner/DoorNotices";
import { DoorTools } from "@/components/scanner/DoorTools";
import { VerdictBanner } from "@/components/scanner/VerdictBanner";
import { Viewfinder } from "@/components/scanner/Viewfinder";
import { useEvent } from "@/hooks/use-event";
import { useIsInView } from "@/hooks/use-is-in-view";
import { useIsKeyboardOpen } from "@/hooks/use-is-keyboard-open";
import { useScanner } from "@/hooks/use-scanner";
import type { TabRoutes } from "@/navigation/routes";
import { loadSounds } from "@/services/sounds";
import { useStyles } from "./ScanScreen.styles";

export function ScanScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const { hasSellerCodes } = useEvent();
  const scanner = useScanner();
  const isInView = useIsInView();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [torch, setTorch] = useState(false);

  // A phone that cannot sound still scans.
  useEffect(() => void loadSounds().catch(() => {}), []);

  return (
    <Page scroll={false}>
      <Pinned>
        <VerdictBanner last={scanner.last} />
        <View style={styles.stage}>
          <View testID="camera" style={styles.camera}>
            {isInView ? (
              <Viewfinder
                allFormats={hasSellerCodes}
                onSight={scanner.sight}
                torch={torch}
                onTorch={setTorch}
              />
            ) : null}
          </View>
          {isKeyboardOpen ? null : <DoorNotices />}
        </View>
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
