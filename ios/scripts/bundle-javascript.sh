#!/bin/bash
# Xcode build phase: bundles index.js with Expo's CLI and compiles it with Hermes.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

# A debug build loads its JavaScript from Metro.
if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

PROJECT_ROOT="$(cd "$SRCROOT/.." && pwd -P)"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export PROJECT_ROOT CLI_PATH
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed
# With a source map, Hermes leaves the debug information out of the app's bytecode.
export SOURCEMAP_FILE="$SRCROOT/build/main.jsbundle.map"
mkdir -p "$SRCROOT/build"

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
