export * from './BarcodeScannerModal';
export * from './CameraPermissionGate';
export * from './Viewfinder';
