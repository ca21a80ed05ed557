import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';

const RES = 'android/app/src/main/res';
const CATALOGUE = 'ios/FamilyFridgeDisplay/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A launcher may crop an adaptive icon to the middle 66 of its 108 dp, and a browser a maskable one to the middle 80%.
const ADAPTIVE = 0.68;
const MASKABLE = 0.92;

const RGB = 2;

function drawings(source) {
  const [defs, ground, mark] = [/<defs>.*<\/defs>/s, /<rect id="ground".*?\/>/s, /<g id="mark">.*<\/g>/s].map(
    (part) => part.exec(source)[0],
  );
  const svg = (body) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${defs}${body}</svg>\n`;
  const scaled = (scale) => `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark}</g>`;
  return {
    ground: svg(ground),
    mark: (scale) => svg(scaled(scale)),
    whole: (radius, scale = 1) => svg(ground.replace('/>', ` rx="${radius}"/>`) + scaled(scale)),
    ink: (scale) =>
      svg(
        `<style>.solid{fill:#fff}.hole{fill:#000}</style><mask id="ink">${scaled(scale)}</mask>` +
          '<rect width="1024" height="1024" fill="#fff" mask="url(#ink)"/>',
      ),
  };
}

const png = (svg, size) =>
  new Resvg(svg, { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } }).render().asPng();

/** Apple refuses an icon with an alpha channel, even an opaque one. */
const withoutAlpha = (bytes) => PNG.sync.write(PNG.sync.read(bytes), { colorType: RGB });

/** Every icon that the tablets and the web app need, as [path, contents]. */
export function icons(source) {
  const { ground, mark, whole, ink } = drawings(source);
  const rounded = whole(230);
  return [
    ['public/icon.svg', rounded],
    ['public/icon-192.png', png(rounded, 192)],
    ['public/icon-512.png', png(rounded, 512)],
    ['public/icon-maskable-512.png', png(whole(0, MASKABLE), 512)],
    ['public/apple-touch-icon.png', withoutAlpha(png(whole(0), 180))],
    // Xcode derives the smaller sizes from this one.
    [`${CATALOGUE}/AppIcon.appiconset/icon.png`, withoutAlpha(png(whole(0), 1024))],
    ...[2, 3].map((scale) => [`${CATALOGUE}/LaunchIcon.imageset/icon@${scale}x.png`, png(rounded, 128 * scale)]),
    ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
      [`${RES}/mipmap-${density}/ic_launcher.png`, png(rounded, 48 * scale)],
      [`${RES}/mipmap-${density}/ic_launcher_round.png`, png(whole(512, MASKABLE), 48 * scale)],
      [`${RES}/mipmap-${density}/ic_launcher_background.png`, png(ground, 108 * scale)],
      [`${RES}/mipmap-${density}/ic_launcher_foreground.png`, png(mark(ADAPTIVE), 108 * scale)],
      [`${RES}/mipmap-${density}/ic_launcher_monochrome.png`, png(ink(ADAPTIVE), 108 * scale)],
      [`${RES}/drawable-${density}/ic_notification.png`, png(ink(1.28), 24 * scale)],
      [`${RES}/drawable-${density}/launch_icon.png`, png(rounded, 128 * scale)],
    ]),
  ];
}
