import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from "expo/config-plugins";

// AsyncStorage stops at 6 MB on Android, which a few years of training fill.
const SIZE_IN_MB = 256;

const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(SIZE_IN_MB),
    );
    return gradle;
  });

export default withStorageSize;
