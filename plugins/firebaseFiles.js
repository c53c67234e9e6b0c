/** The path of each platform's Firebase file, or undefined when it is not configured. */
const FIREBASE_FILES = {
  ios: process.env.GOOGLE_SERVICES_PLIST || undefined,
  android: process.env.GOOGLE_SERVICES_JSON || undefined,
};

const crashlyticsPlatforms = Object.keys(FIREBASE_FILES).filter((name) => FIREBASE_FILES[name]);

module.exports = { FIREBASE_FILES, crashlyticsPlatforms };
