const { existsSync } = require("node:fs");
const path = require("node:path");

// Firebase's build steps need its config files. app.config.ts refuses one of the two files without the other.
const hasFirebaseFiles = existsSync(path.join(__dirname, "google-services.json"));
const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebaseFiles
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};
