const { FIREBASE_FILES } = require('./plugins/firebaseFiles');

// Firebase's build steps need its file, so a platform without one does not link Firebase at all.
const platforms = {
  ...(!FIREBASE_FILES.ios && { ios: null }),
  ...(!FIREBASE_FILES.android && { android: null }),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
