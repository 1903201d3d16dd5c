#!/usr/bin/env bash
# Builds the iOS and Android release bundles and checks what they contain.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

export_bundles() {
  EXPO_PUBLIC_API_URL=$1 npx expo export --platform ios --platform android --source-maps --no-bytecode \
    --output-dir "$output_directory"
}

if output=$(export_bundles http://api.example.com 2>&1) || [[ $output != *"requires an https:// address"* ]]; then
  echo "The export did not refuse an http:// value of EXPO_PUBLIC_API_URL: $output" >&2
  exit 1
fi

export_bundles https://api.example.com

for platform in ios android; do
  module_paths=$(node -p 'JSON.parse(fs.readFileSync(0)).sources.join("\n").replaceAll("\0", "")' <"$output_directory"/_expo/static/js/$platform/*.map)
  grep -qx /index.ts <<<"$module_paths"
  if grep -E '^/(dev|test)/' <<<"$module_paths"; then
    echo "The $platform bundle contains the development modules listed above." >&2
    exit 1
  fi
done
echo "The release bundles contain no module from dev/ or test/."
