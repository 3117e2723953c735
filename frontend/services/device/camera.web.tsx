// expo-camera's web side mirrors a laptop's preview but not its stills, and brings a barcode reader that calls a CDN.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { AccessCheck } from './access';
import type { ViewfinderProps } from './camera';

const openCamera = () => navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1920 } });

const closeCamera = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

export const cameraAccess: AccessCheck = async (ask) => {
  // A page served over plain HTTP has no `mediaDevices`.
  const devices = 'mediaDevices' in navigator ? await navigator.mediaDevices.enumerateDevices() : [];
  if (!devices.some((device) => device.kind === 'videoinput')) return 'absent';
  const { state } = await navigator.permissions.query({ name: 'camera' });
  if (state !== 'prompt') return state;
  if (!ask) return 'denied';
  return openCamera().then(
    (stream) => {
      closeCamera(stream);
      return 'granted';
    },
    (error: Error) => (error.name === 'NotAllowedError' ? 'denied' : 'absent'),
  );
};

function visiblePart({ clientWidth, clientHeight, videoWidth, videoHeight }: HTMLVideoElement) {
  const density = Math.min(videoWidth / clientWidth, videoHeight / clientHeight);
  const size = { width: Math.round(clientWidth * density), height: Math.round(clientHeight * density) };
  return { size, left: (size.width - videoWidth) / 2, top: (size.height - videoHeight) / 2 };
}

export function Viewfinder({ ref, onReady, onFail }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        stream.getVideoTracks()[0]?.addEventListener('ended', () => fail());
      },
      () => fail(),
    );
    return () => void opening.then(closeCamera, () => undefined);
  }, []);

  useImperativeHandle(ref, () => ({
    async takeStill() {
      if (!video.current) throw new Error('The camera has closed.');
      const { size, left, top } = visiblePart(video.current);
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d')?.drawImage(video.current, left, top);
      return canvas.toDataURL('image/jpeg', 0.95);
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      onPlaying={onReady}
    />
  );
}
