import { LONGEST_SIDE, THUMBNAIL_SIDE, thumbnailName } from '../../src/domain/records/photos';

/** Encoding is slow, so the files repeat after this many. The browser still decodes each on its own. */
const DIFFERENT = 8;

/** Runs in the page. Draws grainy hills, which compress about as a real photo does; every fourth is upright. */
async function store({ names, sides, different }) {
  const pictures = [];
  for (let n = 0; n < different; n++) {
    const pair = [];
    for (const side of sides) {
      const [width, height] = n % 4 === 3 ? [side * 0.75, side] : [side, side * 0.75];
      const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
      const sky = context.createLinearGradient(0, 0, 0, height);
      sky.addColorStop(0, `hsl(${200 + n * 12}, 70%, 55%)`);
      sky.addColorStop(0.7, `hsl(${n * 9}, 90%, 80%)`);
      Object.assign(context, { fillStyle: sky }).fillRect(0, 0, width, height);
      for (let hill = 0; hill < 4; hill++) {
        Object.assign(context, { fillStyle: `hsl(${90 + n * 14}, 40%, ${50 - hill * 10}%)` }).beginPath();
        context.arc((((n + 1) * (hill + 2) * 0.37) % 1) * width, height * (0.55 + hill * 0.1) + side, side, 0, 7);
        context.fill();
      }
      const image = context.getImageData(0, 0, width, height);
      for (let at = 1; at < image.data.length; at += 4) image.data[at] += (Math.imul(at, at * 40_503) >>> 27) - 16;
      context.putImageData(image, 0, 0);
      const blob = await new Promise((done) => context.canvas.toBlob(done, 'image/jpeg', 0.85));
      pair.push(new Uint8Array(await blob.arrayBuffer()));
    }
    pictures.push(pair);
  }
  const opening = indexedDB.open('photos', 1);
  opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('files'));
  await new Promise((opened) => opening.addEventListener('success', opened));
  const transaction = opening.result.transaction('files', 'readwrite');
  names.forEach((pair, n) =>
    pair.forEach((name, size) => transaction.objectStore('files').put(pictures[n % different][size], name)),
  );
  await new Promise((stored, failed) => {
    transaction.addEventListener('complete', stored);
    transaction.addEventListener('abort', () => failed(transaction.error));
  });
  opening.result.close();
}

/**
 * Puts full-size generated photos and their thumbnails in an open board's storage, and returns their records:
 * `await seed(page, { photos: await storePhotos(page) })`.
 */
export async function storePhotos(page, count = 200) {
  const photos = Array.from({ length: count }, (_, position) => ({
    id: `photo${position}`,
    localUri: `photo${position}.jpg`,
    position,
    addedAt: 0,
  }));
  await page.evaluate(store, {
    names: photos.map(({ localUri }) => [localUri, thumbnailName(localUri)]),
    sides: [LONGEST_SIDE, THUMBNAIL_SIDE],
    different: Math.min(count, DIFFERENT),
  });
  return photos;
}
