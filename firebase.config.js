const { existsSync } = require("node:fs");
const path = require("node:path");

const firebaseFiles = { ios: "./GoogleService-Info.plist", android: "./google-services.json" };

// Firebase's native build fails without these files, so it is linked only when both exist.
const hasFirebaseFiles = Object.values(firebaseFiles).every((file) => existsSync(path.join(__dirname, file)));

module.exports = { firebaseFiles, hasFirebaseFiles };
