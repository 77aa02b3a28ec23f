import { type ReactElement, useEffect, useRef, useState } from "react";
import { readVideo } from "@/services/camera/decoder";
import { useAppParts } from "@/stores/app-parts";
import type { CameraProps } from "./camera-props";
import { NoCamera } from "./NoCamera";
import { Target } from "./Target";
import { TorchButton } from "./TorchButton";

/** At 60 cm, a ticket's code on a phone's screen has about two pixels to each of its squares. */
const LENS: MediaTrackConstraints = {
  facingMode: "environment",
  width: 1280,
  height: 720,
  frameRate: 30,
};
const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const;

interface LiveProps extends CameraProps {
  stream: MediaStream;
}

function Live({ stream, allFormats, torch, onTorch, onFrame }: LiveProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const hasDecoder = useAppParts((parts) => parts.hasDecoder);
  const [track] = stream.getVideoTracks();
  // A browser knows what the lens can do only once it runs.
  const [hasTorch, setHasTorch] = useState(false);

  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    if (video.current && track) return readVideo(video.current, track, allFormats, onFrame);
  }, [track, allFormats, onFrame]);

  useEffect(() => {
    const advanced = [{ torch } as MediaTrackConstraintSet];
    if (hasTorch) track?.applyConstraints({ ...LENS, advanced }).catch(() => onTorch(false));
  }, [track, hasTorch, torch, onTorch]);

  return (
    <>
      <video
        ref={video}
        autoPlay
        muted
        playsInline
        disablePictureInPicture
        aria-hidden
        onPlaying={() => setHasTorch(!!Reflect.get(track?.getCapabilities?.() ?? {}, "torch"))}
        style={FILL}
      />
      <Target waitingFor={hasDecoder ? undefined : "Getting the code reader"} />
      {hasTorch ? <TorchButton on={torch} onChange={onTorch} /> : null}
    </>
  );
}

/** Not expo-camera's, which asks for no resolution and reads three frames a second. */
export function Camera(props: CameraProps): ReactElement | null {
  const [lens, setLens] = useState<MediaStream | "denied" | "failed" | null>(null);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isWanted = true;
    const opening = navigator.mediaDevices.getUserMedia({ video: LENS }).then(
      (stream) => {
        // Another app has taken the camera, or it was unplugged.
        stream.getTracks()[0]?.addEventListener("ended", () => setLens("failed"));
        if (isWanted) setLens(stream);
        return stream.getTracks();
      },
      (error: DOMException) => {
        if (isWanted) setLens(error.name === "NotAllowedError" ? "denied" : "failed");
        return [];
      }
    );
    return () => {
      isWanted = false;
      void opening.then((tracks) => tracks.forEach((track) => track.stop()));
    };
  }, [tries]);

  if (typeof lens === "string")
    return <NoCamera reason={lens} onRetry={() => setTries(tries + 1)} />;
  return lens && <Live stream={lens} {...props} />;
}
