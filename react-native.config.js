const { hasFirebaseFiles } = require("./firebase.config");

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
