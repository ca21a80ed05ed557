export const aboutWords = {
  title: 'About',
  detail: 'Version, privacy and licences',
  version: (version: string): string => `Version ${version}`,
  privacy: 'Your privacy',
  promises: [
    'There is no account, no advertising and no tracking.',
    'Everything you enter stays on this device, unless you send a list, export the calendar or save a backup.',
    'The camera only measures brightness, and only for the door trigger. No picture is kept.',
    'The tablet app is left out of the device’s cloud backup. To keep a copy, use Back up now in Settings.',
  ],
  licences: 'Open-source licences',
  builtWith:
    'The board is built with open-source packages. The tablet apps also hold the parts that these bring with them, such as Hermes, Folly, AndroidX and Kotlin, under the MIT, BSD, Boost and Apache 2.0 licences.',
  showLicences: 'Show the licences',
  hideLicences: 'Hide the licences',
  noText: (licence: string): string => `This package names its licence as ${licence}, and includes no text.`,
};
