const firebaseFiles = require('./firebaseFiles');

const unlinked = { platforms: { ios: null, android: null } };

// Without the operator's files, Firebase's native code stays out of the build.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
