const { copyFileSync } = require("node:fs");
const path = require("node:path");

const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET_NAME = "ExpoWidgetsTarget";
const MANIFEST_FILE_NAME = "PrivacyInfo.xcprivacy";

/**
 * Adds a privacy manifest to the widget extension, which reads the app group's UserDefaults and links React Native.
 * Mods run in reverse order, so app.json lists this plugin before expo-widgets, which creates the target.
 */
module.exports = function addWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    copyFileSync(
      path.join(__dirname, "widget.xcprivacy"),
      path.join(mod.modRequest.platformProjectRoot, TARGET_NAME, MANIFEST_FILE_NAME),
    );

    const targetUuid = project.findTargetKey(TARGET_NAME);
    if (!project.buildPhase("Resources", targetUuid)) {
      project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: MANIFEST_FILE_NAME,
      groupName: TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
    return mod;
  });
};
