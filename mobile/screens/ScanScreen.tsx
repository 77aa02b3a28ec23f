import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { Column, Page, Pinned, Row } from "@/components/common";
import { BannerSlot } from "@/components/scanner/BannerSlot";
import { DirectionSwitch } from "@/components/scanner/DirectionSwitch";
import { DoorNotices } from "@/components/scanner/DoorNotices";
import { DoorTools } from "@/components/scanner/DoorTools";
import { FinderField } from "@/components/scanner/FinderField";
import { GateFrame } from "@/components/scanner/GateFrame";
import { Matches } from "@/components/scanner/Matches";
import { Viewfinder } from "@/components/scanner/Viewfinder";
import { useEvent } from "@/hooks/use-event";
import { useIsInView } from "@/hooks/use-is-in-view";
import { useIsKeyboardOpen } from "@/hooks/use-is-keyboard-open";
import { useGate, useIsSearching, useScanner } from "@/hooks/use-scanner";
import { loadSounds } from "@/services/sounds";
import { hasReentry } from "@/utils/presence";
import { useStyles } from "./ScanScreen.styles";

export function ScanScreen(): ReactElement {
  const styles = useStyles();
  const event = useEvent();
  const scanner = useScanner();
  const gate = useGate(scanner);
  const isSearching = useIsSearching(scanner);
  const isInView = useIsInView();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [torch, setTorch] = useState(false);

  // A phone that cannot sound still scans.
  useEffect(() => void loadSounds().catch(() => {}), []);

  return (
    <Page scroll={false}>
      <Pinned>
        <BannerSlot scanner={scanner} />
        <GateFrame gate={gate}>
          <View style={styles.stage}>
            <View testID="camera" style={styles.camera}>
              {isInView ? (
                <Viewfinder
                  allFormats={event.hasSellerCodes}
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
        </GateFrame>
        <View style={styles.controls}>
          <Row>
            {hasReentry(event) ? (
              <DirectionSwitch direction={gate.direction} onChange={scanner.turn} />
            ) : null}
            <Column grow>
              <FinderField finder={scanner.finder} />
            </Column>
          </Row>
          {isKeyboardOpen ? null : <DoorTools />}
        </View>
      </Pinned>
    </Page>
  );
}
