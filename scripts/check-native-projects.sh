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

# Asserts that the matches of a pattern in a file are exactly the remaining arguments, in any order.
assert_matches_equal() {
  local file_path=$1 pattern=$2
  diff <(grep -oE "$pattern" "$file_path" | sort -u) <(printf '%s\n' "${@:3}" | sort) && return
  echo "$file_path has unexpected (<) or missing (>) matches of: $pattern" >&2
  exit 1
}

# Widgets
assert_contains ios/Dilo.xcodeproj/project.pbxproj 'productType = "com.apple.product-type.app-extension"'
assert_contains ios/Dilo.xcodeproj/project.pbxproj 'PRODUCT_BUNDLE_IDENTIFIER = "app.dilo.widget"'
assert_contains ios/ExpoWidgetsTarget/DueWord.swift '[.accessoryRectangular, .accessoryInline, .systemSmall]'
assert_contains android/app/src/main/AndroidManifest.xml '<receiver android:name=".widget.DueWord"'
assert_contains android/app/src/main/res/xml/widgetprovider_dueword.xml 'android:updatePeriodMillis="1800000"'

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

echo "The native projects have the widgets, the app group, background audio and only the expected permissions."
