const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/**
 * Raises AsyncStorage's limit on Android from 6 MB, so that a full cache leaves room for unsent work.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "32",
    );
    return gradleConfig;
  });
