module.exports = {
  dependencies: {
    // iOS reads codes with AVFoundation. This package's ML Kit binaries do not
    // link for the simulator on Apple silicon.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
