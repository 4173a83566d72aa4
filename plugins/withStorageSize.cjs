const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises the cap on Android's AsyncStorage database, which is 6 MB unless set. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (project) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    project.modResults = updateAndroidBuildProperty(project.modResults, "AsyncStorage_db_size_in_MB", `${megabytes}`);
    return project;
  });
