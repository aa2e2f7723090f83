const { createPermissionHook } = require('expo');
const { createElement, useEffect, useEffectEvent, useImperativeHandle } = require('react');
const { View } = require('react-native');

const DEFAULT_PICTURE = {
  uri: 'file:///cache/camera.jpg',
  width: 3000,
  height: 4000,
  format: 'jpg',
};

const barcodeListeners = new Set();
let permissionStatus;
let promptResult;
let picture;

/** What a test controls the mocked camera with. */
const fakeCamera = {
  /** `status` is granted, denied or undetermined; the prompt turns undetermined into `resultOfPrompt`. */
  setPermission(status, resultOfPrompt = 'granted') {
    permissionStatus = status;
    promptResult = resultOfPrompt;
  },
  /** Sets what `takePictureAsync` resolves to, or rejects with if `result` is an Error. */
  setPicture(result) {
    picture = result;
  },
  /** Reports one frame with a barcode. Call it inside `act`. */
  emitBarcode(data) {
    if (barcodeListeners.size === 0) throw new Error(`no CameraView is mounted to scan ${data}`);
    barcodeListeners.forEach((listener) => listener({ type: 'ean13', data }));
  },
  reset() {
    fakeCamera.setPermission('granted');
    fakeCamera.setPicture(DEFAULT_PICTURE);
  },
};
fakeCamera.reset();

async function getPermission() {
  return {
    status: permissionStatus,
    granted: permissionStatus === 'granted',
    canAskAgain: permissionStatus !== 'denied',
    expires: 'never',
  };
}

async function requestPermission() {
  if (permissionStatus === 'undetermined') permissionStatus = promptResult;
  return getPermission();
}

async function takePictureAsync() {
  if (picture instanceof Error) throw picture;
  return picture;
}

function CameraView({ ref, enableTorch, onCameraReady, onBarcodeScanned }) {
  const handleReady = useEffectEvent(() => onCameraReady?.());
  const handleBarcode = useEffectEvent((result) => onBarcodeScanned?.(result));
  useImperativeHandle(ref, () => ({ takePictureAsync }), []);
  useEffect(() => {
    const listener = (result) => handleBarcode(result);
    barcodeListeners.add(listener);
    handleReady();
    return () => barcodeListeners.delete(listener);
  }, []);
  return createElement(View, { testID: 'camera', enableTorch });
}

module.exports = {
  CameraView,
  fakeCamera,
  useCameraPermissions: createPermissionHook({
    getMethod: getPermission,
    requestMethod: requestPermission,
  }),
};
