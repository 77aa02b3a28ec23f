import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { Page, Pinned } from "@/components/common";
import { DoorNotices } from "@/components/scanner/DoorNotices";
import { DoorTools } from "@/components/scanner/DoorTools";
import { FinderField } from "@/components/scanner/FinderField";
import { Matches } from "@/components/scanner/Matches";
import { VerdictBanner } from "@/components/scanner/VerdictBanner";
import { Viewfinder } from "@/components/scanner/Viewfinder";
import { useEvent } from "@/hooks/use-event";
import { useIsInView } from "@/hooks/use-is-in-view";
import { useIsKeyboardOpen } from "@/hooks/use-is-keyboard-open";
import { useIsSearching, useScanner } from "@/hooks/use-scanner";
import { loadSounds } from "@/services/sounds";
import { useStyles } from "./ScanScreen.styles";

export function ScanScreen(): ReactElement {
  const styles = useStyles();
  const { hasSellerCodes } = useEvent();
  const scanner = useScanner();
  const isSearching = useIsSearching(scanner);
  const isInView = useIsInView();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [torch, setTorch] = useState(false);

  // A phone that cannot sound still scans.
  useEffect(() => void loadSounds().catch(() => {}), []);

  return (
    <Page scroll={false}>
      <Pinned>
        <VerdictBanner scanner={scanner} />
        <View style={styles.stage}>
          <View testID="camera" style={styles.camera}>
            {isInView ? (
              <Viewfinder
                allFormats={hasSellerCodes}
                covered={isSearching}
                onSight={scanner.sight}
                torch={torch}
                onTorch={setTorch}
              />
            ) : null}
          </View>
          {isKeyboardOpen || isSearching ? null : <DoorNotices />}
          {isSearching ? <Matches scanner={scanner} /> : null}
        </View>
        <View style={styles.controls}>
          <FinderField finder={scanner.finder} />
          {isKeyboardOpen ? null : <DoorTools />}
        </View>
      </Pinned>
    </Page>
  );
}
