export const checkout = {
  camera: {
    promptTitle: 'Allow the camera',
    deniedTitle: 'Camera access is off',
    allow: 'Allow camera',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    failed: "The camera didn't start. Close other apps that use it, then try again.",
  },
  scanner: {
    title: 'Scan a barcode',
    hint: 'Point the camera at a barcode',
    explanation: 'Snaptill uses the camera to read barcodes. No picture is saved or sent.',
    typeInstead: 'Type it instead',
  },
};
