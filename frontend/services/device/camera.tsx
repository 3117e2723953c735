import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { accessFrom, type AccessCheck } from './access';

export const cameraAccess: AccessCheck = async (ask) =>
  accessFrom(await (ask ? Camera.requestCameraPermissionsAsync() : Camera.getCameraPermissionsAsync()));

export interface Lens {
  /** The URI of a picture that, drawn to cover the viewfinder, matches what it shows. */
  takeStill(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Lens>;
  onReady: () => void;
  /** There is no back camera, or it would not start. */
  onFail: () => void;
}

/** The back camera's picture, covering its parent. */
export function Viewfinder({ ref, onReady, onFail }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takeStill() {
      const still = await camera.current?.takePictureAsync({ quality: 0.9 });
      if (!still) throw new Error('The camera has closed.');
      return still.uri;
    },
  }));

  // Without a camera Android reports a mount error, but iOS reports "ready" and has no lenses.
  const confirmLens = async () => {
    const lenses = Platform.OS === 'ios' ? await camera.current?.getAvailableLensesAsync().catch(() => null) : null;
    if (lenses?.length === 0) onFail();
    else onReady();
  };

  return (
    <CameraView
      ref={camera}
      facing="back"
      style={StyleSheet.absoluteFill}
      onCameraReady={() => void confirmLens()}
      onMountError={onFail}
    />
  );
}
