#!/bin/sh
# Runs in Xcode's bundling phase, where build settings are environment variables.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

case "${CREWPIN_API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: CREWPIN_API_URL must be an https:// address, but is '${CREWPIN_API_URL:-}'" >&2
    exit 1
    ;;
esac

if [ -z "${CREWPIN_IOS_MAPS_KEY:-}" ]; then
  echo "error: a release build requires CREWPIN_IOS_MAPS_KEY" >&2
  exit 1
fi
