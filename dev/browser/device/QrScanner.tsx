import decodeQrCode from "jsqr";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import type { QrScannerProps } from "../../../mobile/src/device/types";
import { RADII } from "../../../mobile/src/theme";

const SCAN_INTERVAL_MS = 250;

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = new OffscreenCanvas(width, height).getContext("2d");
  if (!canvas || width === 0) return undefined;
  canvas.drawImage(video, 0, 0);
  return decodeQrCode(canvas.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Decodes locally: expo-camera's web scanner would fetch its decoder from a CDN. */
export function QrScanner({ onScan, onPermissionDenied }: QrScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportDenial = useEffectEvent(onPermissionDenied);
  const scanFrame = useEffectEvent(() => {
    const text = videoRef.current && decodeFrame(videoRef.current);
    if (text) onScan(text);
  });

  useEffect(() => {
    const streamPromise = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: "environment" } })
      .catch(() => null);
    void streamPromise.then((stream) => {
      if (!stream) reportDenial();
      else if (videoRef.current) videoRef.current.srcObject = stream;
    });
    const timer = setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void streamPromise.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);

  return (
    <video
      ref={videoRef}
      aria-label="Camera view"
      autoPlay
      muted
      playsInline
      style={{ width: "100%", aspectRatio: 1, objectFit: "cover", borderRadius: RADII.card }}
    />
  );
}
