const EXIF_HEX = [
  '457869660000 4d4d002a00000008', // "Exif" and a big-endian TIFF header
  '0002 011200030000000100060000 882500040000000100000026 00000000', // IFD0: Orientation = 6, GPS IFD offset
  '0002 00010002000000024e000000 000200050000000300000044 00000000', // GPS IFD: LatitudeRef = N, Latitude offset
  '0000003300000001 0000001c00000001 0000002800000001', // Latitude = 51° 28′ 40″
];

/** Inserts an APP1 segment with a 90° rotation and a GPS latitude after the SOI marker of `jpeg`. */
export function addExifTags(jpeg) {
  const exif = Buffer.from(EXIF_HEX.join('').replaceAll(' ', ''), 'hex');
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, exif, jpeg.subarray(2)]);
}

export async function createJpeg(page, size) {
  const dataUri = await page.evaluate(({ width, height }) => {
    const canvas = document.createElement('canvas');
    canvas.width = width;
    canvas.height = height;
    return canvas.toDataURL('image/jpeg');
  }, size);
  return Buffer.from(dataUri.split(',')[1], 'base64');
}
