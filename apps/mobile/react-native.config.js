const { googleFiles } = require("./build-settings");

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: googleFiles
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
