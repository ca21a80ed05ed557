const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Metro drops nothing unused, so these point an import of a whole library at the part that is needed. */
const NARROWER = [
  // WatermelonDB imports all of RxJS. It ships a second shim that names each piece, by paths that RxJS has since closed.
  [/__wmelonRxShim$/, '__wmelonRxShimESM2015'],
  [/^rxjs\/dist\/esm5\//, 'rxjs/'],
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        NARROWER.reduce((path, [whole, part]) => path.replace(whole, part), name),
        platform,
      ),
  },
});
