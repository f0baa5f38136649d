#!/bin/bash
# An Xcode build phase. It runs before the JavaScript is bundled, which imports the list of places.
set -euo pipefail

# Xcode's own PATH has no Node.
PATH="$(dirname "$NODE_BINARY"):$PATH"
cd "$SRCROOT/../.."
npm run --silent seoul

# MapLibre reads asset://map/ from the root of the app.
rsync -a --delete app/generated/seoul/assets/map "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
