/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
import * as mockDevice from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockDevice.phone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void mockDevice.phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockDevice.phone.keychain.delete(key),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: async () => mockDevice.networkState(),
  addEventListener: (listener: (state: object) => void) => {
    mockDevice.phone.networkListeners.add(listener);
    listener(mockDevice.networkState());
    return () => mockDevice.phone.networkListeners.delete(listener);
  },
}));

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: mockDevice.phone.cameraAllowed }) },
    CameraView: function CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => mockDevice.phone.nextFile }));
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the real one reports once.
      useEffect(() => void onCameraReady(), []);
      return null;
    },
  };
});

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => {
    const file = mockDevice.phone.nextFile;
    return { canceled: !file, assets: file && [{ ...file, fileName: file.name }] };
  }),
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => {
    const file = mockDevice.phone.nextFile;
    return { canceled: !file, assets: file && [file] };
  }),
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri: string) => {
      let size = mockDevice.phone.imageSize;
      const context = {
        release: () => {},
        resize: (to: typeof size) => {
          size = to;
          return context;
        },
        renderAsync: async () => {
          const bytes = mockDevice.readUri(uri);
          if (!bytes.equals(mockDevice.samplePicture())) throw new Error('Could not load the image');
          const saveAsync = async ({ format }: { format: string }) => {
            mockDevice.phone.savedImages.push({ ...size, format });
            return { ...size, uri: mockDevice.cacheFile(bytes) };
          };
          return { ...size, saveAsync, release: () => {} };
        },
      };
      return context;
    },
  },
}));

jest.mock('expo-file-system', () => require('./file-system'));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async () => {}),
  isAvailableAsync: async () => true,
}));

// As on a phone, a `{ uri, name, type }` part is read from disk.
globalThis.FormData = class extends FormData {
  append(part: string, value, name?: string) {
    if (value.uri)
      super.append(part, new Blob([mockDevice.readUri(value.uri)], { type: value.type }), value.name);
    else if (name) super.append(part, value, name);
    else super.append(part, value);
  }
};
