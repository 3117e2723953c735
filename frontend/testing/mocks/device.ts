// The native side of the camera, the gallery, location and the map. `../device` sets how they answer.

jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = require('react');
  const lens = { takePictureAsync: jest.fn(), getAvailableLensesAsync: jest.fn() };
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => lens);
    return createElement('CameraView', { testID: 'camera', ...props });
  }
  return {
    lens,
    CameraView,
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  };
});

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('@rnmapbox/maps', () => ({
  __esModule: true,
  default: { setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() },
  StyleURL: { Street: 'street', Dark: 'dark' },
  MapView: 'MapView',
  Camera: 'MapCamera',
  MarkerView: 'MarkerView',
  LocationPuck: 'LocationPuck',
}));
