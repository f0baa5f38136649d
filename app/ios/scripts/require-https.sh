#!/bin/bash
# An Xcode build phase. Only a debug build may use plain HTTP, for Metro and the development server.
set -euo pipefail

if [[ "$CONFIGURATION" == Debug ]]; then exit 0; fi

cd "$SRCROOT/.."
if ! grep -Eq "^API_URL=[\"']?https://" "${ENVFILE:-.env}"; then
  echo 'error: A release needs an https:// API_URL. See docs/phone.md.' >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
