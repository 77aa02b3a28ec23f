export type Frame = VideoFrame | ImageBitmap;

export interface Frames {
  /** The newest frame, once there is a new one. Null where the video is starting or has ended. */
  next(): Promise<Frame | null>;
  /** Drawing the preview costs more than watching for movement, and a still one needs no redrawing. */
  rest(isResting: boolean): void;
  close(): void;
}

declare const MediaStreamTrackProcessor:
  | (new (options: { track: MediaStreamTrack }) => { readable: ReadableStream<VideoFrame> })
  | undefined;

/** Frames come straight from the camera, before they are drawn and while the preview is paused. */
function framesOfCamera(video: HTMLVideoElement, readable: ReadableStream<VideoFrame>): Frames {
  const reader = readable.getReader();
  const play = (): void => void (video.paused && video.play().catch(() => {}));
  return {
    // An ended camera never has another frame.
    next: async () => (await reader.read()).value ?? new Promise<never>(() => {}),
    rest: (isResting) => (isResting ? video.paused || video.pause() : play()),
    close() {
      void reader.cancel();
      play();
    },
  };
}

function framesOfPreview(video: HTMLVideoElement): Frames {
  const nextDrawn = (): Promise<unknown> =>
    new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  // A `VideoFrame` costs no copy, but not every browser has it.
  const current = async (): Promise<Frame> =>
    typeof VideoFrame === "undefined" ? createImageBitmap(video) : new VideoFrame(video);
  let drawn = nextDrawn();
  return {
    async next() {
      await drawn;
      drawn = nextDrawn();
      return current().catch(() => null);
    },
    rest() {},
    close() {},
  };
}

/** Only Chromium gives a page the camera's own frames. */
export function openFrames(video: HTMLVideoElement, track: MediaStreamTrack): Frames {
  return typeof MediaStreamTrackProcessor === "undefined"
    ? framesOfPreview(video)
    : framesOfCamera(video, new MediaStreamTrackProcessor({ track }).readable);
}
