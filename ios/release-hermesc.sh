#!/bin/sh
# React Native's Xcode script accepts another compiler but no extra flags. The
# bundle phase sets HERMES_CLI_PATH to this file and HERMESC_PATH to hermesc.
exec "${HERMESC_PATH:?is empty; run pod install}" -fstrip-function-names "$@"
