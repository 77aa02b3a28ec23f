import { SECOND } from "@event-organizer/core";
import { FRAMES_PER_SECOND, type HandOver, playFrames } from "@event-organizer/door";
import { type ReactElement, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { QrCode } from "@/components/common";
import { useStayAwake } from "@/hooks/use-stay-awake";
import { space } from "@/theme";

/** Any larger is no easier to aim at. */
const LARGEST_SIDE = 480;
/** Of a low window, so that the whole code is in view. */
const SHARE_OF_HEIGHT = 0.6;

export function MovingCode({ handOver }: { handOver: HandOver }): ReactElement {
  useStayAwake();
  const { width, height } = useWindowDimensions();
  const [frame, setFrame] = useState(handOver.frames[0] ?? "");

  useEffect(() => {
    const frames = playFrames(handOver, Math.random);
    const showNext = (): void => setFrame(frames.next().value ?? "");
    const timer = setInterval(showNext, SECOND / FRAMES_PER_SECOND);
    return () => clearInterval(timer);
  }, [handOver]);

  const side = Math.min(width - 2 * space.lg, height * SHARE_OF_HEIGHT, LARGEST_SIDE);
  return <QrCode text={frame} label="Hand-over code" side={side} dense />;
}
