import type { SeenCode, Size } from "@/services/camera/aim";

export interface CameraProps {
  /** Besides QR: Code 128, Aztec, PDF417 and Data Matrix, which other sellers print. */
  allFormats: boolean;
  torch: boolean;
  onTorch: (on: boolean) => void;
  /** One frame's codes. The camera keeps the first function that it is given. */
  onFrame: (codes: SeenCode[], preview: Size) => void;
}
