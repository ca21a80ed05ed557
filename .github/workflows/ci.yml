# Linted with actionlint, but not yet run. Its first run will be the first time that the native code is compiled.
name: CI

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  test:
    runs-on: ubuntu-latest
    timeout-minutes: 45
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with: { node-version: 20, cache: npm }
      - run: npm ci
      - run: npx playwright install --with-deps chromium
      - run: npm test

  android:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with: { node-version: 20, cache: npm }
      - uses: actions/setup-java@v5
        with: { distribution: temurin, java-version: 17, cache: gradle }
      - run: npm ci
      - name: Build the APK, signed if the repository has a key
        working-directory: android
        env:
          KEYSTORE_BASE64: ${{ secrets.FRIDGE_KEYSTORE_BASE64 }}
          ORG_GRADLE_PROJECT_FRIDGE_KEYSTORE_PASSWORD: ${{ secrets.FRIDGE_KEYSTORE_PASSWORD }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            export ORG_GRADLE_PROJECT_FRIDGE_KEYSTORE="$RUNNER_TEMP/fridge.keystore"
            base64 --decode <<< "$KEYSTORE_BASE64" > "$ORG_GRADLE_PROJECT_FRIDGE_KEYSTORE"
          fi
          ./gradlew :app:assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a
      - name: Compare the APK's permissions with the allow-list
        shell: bash
        run: |
          "$ANDROID_HOME/build-tools/36.0.0/aapt2" dump permissions android/app/build/outputs/apk/release/*.apk |
            grep '^uses-permission' | cut -d "'" -f 2 | grep -v DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION |
            LC_ALL=C sort -u | diff android/allowed-permissions.txt -
      - uses: actions/upload-artifact@v4
        with:
          name: android-apk
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error

  ios:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with: { node-version: 20, cache: npm }
      - uses: ruby/setup-ruby@v1
        with: { ruby-version: '3.3', bundler-cache: true }
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios
      - name: Compile a release, unsigned
        working-directory: ios
        run: >-
          xcodebuild build -quiet -workspace FamilyFridgeDisplay.xcworkspace -scheme FamilyFridgeDisplay
          -configuration Release -destination generic/platform=iOS CODE_SIGNING_ALLOWED=NO
