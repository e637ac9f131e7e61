#!/bin/sh
# Xcode build phase: a release build must use an HTTPS server and allows no cleartext traffic.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eqs "^API_URL=[\"']?https://[[:alnum:]]" "$env_file"; then
  echo "error: A release build needs an https:// API_URL in $env_file. See docs/phone-builds.md." >&2
  exit 1
fi

# Only debug builds need this exception, for Metro and the development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
