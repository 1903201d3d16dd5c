#!/usr/bin/env bash
# Generates the iOS and Android projects in a temporary directory and checks their configuration.
set -euo pipefail
cd "$(dirname "$0")/.."

project_directory=$(mktemp -d)
trap 'rm -rf "$project_directory"' EXIT

cp -R app.json package.json assets locales modules plugins "$project_directory"
ln -s "$PWD/node_modules" "$project_directory"
cd "$project_directory"
npx expo prebuild --no-install

assert_contains() {
  local file_path=$1 expected_text=$2
  grep -qF -- "$expected_text" "$file_path" && return
  echo "$file_path does not contain: $expected_text" >&2
  exit 1
}

assert_not_contains() {
  local file_path=$1 unexpected_text=$2
  [[ -s $file_path ]] && ! grep -qF -- "$unexpected_text" "$file_path" && return
  echo "$file_path is empty or contains: $unexpected_text" >&2
  exit 1
}

# Asserts that the matches of a pattern in a file are exactly the remaining arguments, in any order.
assert_matches_equal() {
  local file_path=$1 pattern=$2
  diff <(grep -oE "$pattern" "$file_path" | sort -u) <(printf '%s\n' "${@:3}" | sort) && return
  echo "$file_path has unexpected (<) or missing (>) matches of: $pattern" >&2
  exit 1
}

# Prints the files in the group of an iOS target that the target's Resources build phase copies.
list_target_resources() {
  node - "$1" <<'SCRIPT'
const targetName = process.argv[2];
const project = require("expo/config-plugins").IOSConfig.XcodeUtils.getPbxproj(".");
const { PBXBuildFile, PBXResourcesBuildPhase } = project.hash.project.objects;
const fileIds = project
  .pbxTargetByName(targetName)
  .buildPhases.flatMap(({ value }) => PBXResourcesBuildPhase[value]?.files ?? [])
  .map(({ value }) => PBXBuildFile[value].fileRef);
for (const { value, comment } of project.pbxGroupByName(targetName).children) {
  if (fileIds.includes(value)) console.log(comment);
}
SCRIPT
}

# An app that is built with the iOS 27 SDK crashes at launch without the scene life cycle.
assert_contains ios/Dilo/Info.plist '<string>EXExpoAppSceneDelegate</string>'
assert_contains ios/Dilo/AppDelegate.swift ExpoReactNativeFactoryProvider

# Widgets
assert_contains ios/Dilo.xcodeproj/project.pbxproj 'productType = "com.apple.product-type.app-extension"'
assert_contains ios/Dilo.xcodeproj/project.pbxproj 'PRODUCT_BUNDLE_IDENTIFIER = "app.dilo.widget"'
assert_contains ios/ExpoWidgetsTarget/DueWord.swift '[.accessoryRectangular, .accessoryInline, .systemSmall]'
assert_contains android/app/src/main/AndroidManifest.xml '<receiver android:name=".widget.DueWord"'
assert_contains android/app/src/main/res/xml/widgetprovider_dueword.xml 'android:updatePeriodMillis="1800000"'

# Each target has its own privacy manifest, with the reason for reading the app group's UserDefaults.
for target in Dilo ExpoWidgetsTarget; do
  list_target_resources "$target" >"$target-resources.txt"
  assert_contains "$target-resources.txt" PrivacyInfo.xcprivacy
  assert_contains "ios/$target/PrivacyInfo.xcprivacy" '<string>1C8F.1</string>'
done

# On Android, the two widget libraries depend on androidx.work artifacts that have duplicate classes.
for platform in android apple; do
  npx expo-modules-autolinking resolve --platform "$platform" --json >"$platform-modules.json"
done
assert_not_contains android-modules.json '"packageName":"expo-widgets"'
assert_contains apple-modules.json '"packageName":"expo-widgets"'

# The patches are applied, and the patched source is compiled in place of the prebuilt libraries.
for class_name in AudioPlayer AudioPlaylist; do
  assert_contains "node_modules/expo-audio/android/src/main/java/expo/modules/audio/$class_name.kt" \
    'setHandleAudioBecomingNoisy(true)'
done
assert_contains node_modules/expo-audio/ios/MediaController.swift 'command.removeTarget(target)'
assert_contains node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt 'OnDestroy {'
assert_contains android-modules.json '"buildFromSource":["expo-audio","expo-speech"]'
assert_contains apple-modules.json '"buildFromSource":["expo-audio"]'

# The URL scheme that a widget opens
assert_contains ios/Dilo/Info.plist '<string>dilo</string>'
assert_contains android/app/src/main/AndroidManifest.xml '<data android:scheme="dilo"/>'

# The app group is the only entitlement of both targets.
for target in Dilo ExpoWidgetsTarget; do
  assert_contains "ios/$target/$target.entitlements" '<string>group.app.dilo</string>'
  assert_matches_equal "ios/$target/$target.entitlements" '<key>.*</key>' \
    '<key>com.apple.security.application-groups</key>'
done

# Background audio
tr -d '[:space:]' <ios/Dilo/Info.plist >compact-info.plist
assert_contains compact-info.plist '<key>UIBackgroundModes</key><array><string>audio</string></array>'
assert_contains android/app/src/main/AndroidManifest.xml 'android:foregroundServiceType="mediaPlayback"'

# iOS permissions. expo-dev-client removes its local network text from a release build.
assert_contains ios/Dilo/Info.plist 'Dilo uses the microphone'
assert_contains ios/Dilo/Supporting/es.lproj/InfoPlist.strings 'NSMicrophoneUsageDescription = "Dilo usa el micrófono'
assert_matches_equal ios/Dilo/Info.plist 'NS[A-Za-z]+UsageDescription' \
  NSMicrophoneUsageDescription NSLocalNetworkUsageDescription

# Android permissions, before Gradle merges those of the libraries
grep -vF 'tools:node="remove"' android/app/src/main/AndroidManifest.xml >manifest-without-blocked-permissions.xml
assert_matches_equal manifest-without-blocked-permissions.xml 'android\.permission\.[A-Z_]+' \
  android.permission.{INTERNET,VIBRATE,RECORD_AUDIO,MODIFY_AUDIO_SETTINGS,BIND_REMOTEVIEWS} \
  android.permission.{FOREGROUND_SERVICE,FOREGROUND_SERVICE_MEDIA_PLAYBACK}

echo "The native projects have the expected targets, modules, patches, capabilities and permissions."
