#!/bin/bash
# Xcode build phase: lets a debug build reach Metro and the development API over
# HTTP. Info.plist itself allows only HTTPS, which staging and release builds keep.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  BUILT_PLIST="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$BUILT_PLIST"
  plutil -replace NSLocalNetworkUsageDescription \
    -string "This debug build connects to the development server on your computer." "$BUILT_PLIST"
fi
