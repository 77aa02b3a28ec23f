import { memo, type ReactElement, useEffect, useRef, useState } from "react";
import { useStayAwake } from "@/hooks/use-stay-awake";
import { createAim } from "@/services/camera/aim";
import { Camera } from "./Camera";
import type { CameraProps } from "./camera-props";

interface ViewfinderProps extends Omit<CameraProps, "onFrame"> {
  /** Called with the code that is aimed at, for each frame that has it. The first one is kept. */
  onSight: (text: string) => void;
  /** Something lies over the picture, so nothing in it is aimed at. */
  covered?: boolean;
}

/** Fills its parent with the camera, or with the reason why there is none. */
export const Viewfinder = memo(function Viewfinder({
  onSight,
  covered = false,
  ...camera
}: ViewfinderProps): ReactElement {
  useStayAwake();
  const isCovered = useRef(covered);
  useEffect(() => void (isCovered.current = covered), [covered]);
  const [onFrame] = useState((): CameraProps["onFrame"] => {
    const aim = createAim();
    return (codes, preview) => {
      if (isCovered.current) return;
      for (const text of aim(codes, preview, performance.now())) onSight(text);
    };
  });
  return <Camera {...camera} onFrame={onFrame} />;
});
