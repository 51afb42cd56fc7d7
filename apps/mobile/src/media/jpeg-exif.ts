const START_OF_IMAGE = 0xffd8;
const EXIF_SEGMENT = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const EXIF_DIRECTORY_TAG = 0x8769;
const FOCAL_LENGTH_35MM_TAG = 0xa405;
const ENTRY_BYTES = 12;

/** The one EXIF tag that the assay needs, which is not worth a library in the first load. */
export function readFocalLength35Mm(header: ArrayBuffer): number | undefined {
  const jpeg = new DataView(header);
  try {
    if (jpeg.getUint16(0) !== START_OF_IMAGE) return undefined;
    let segment = 2;
    while (jpeg.getUint16(segment) !== EXIF_SEGMENT || jpeg.getUint32(segment + 4) !== EXIF_SIGNATURE) {
      segment += 2 + jpeg.getUint16(segment + 2);
    }
    return readFromTiff(new DataView(header, segment + 10));
  } catch (error) {
    // Running off the end means that there is no EXIF, or that it is broken.
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

function readFromTiff(tiff: DataView): number | undefined {
  const isLittle = tiff.getUint16(0) === LITTLE_ENDIAN_MARK;
  const valueOffset = (directory: number, tag: number): number | undefined => {
    for (let index = 0; index < tiff.getUint16(directory, isLittle); index++) {
      const entry = directory + 2 + index * ENTRY_BYTES;
      if (tiff.getUint16(entry, isLittle) === tag) return entry + 8;
    }
    return undefined;
  };

  const pointer = valueOffset(tiff.getUint32(4, isLittle), EXIF_DIRECTORY_TAG);
  const value = pointer && valueOffset(tiff.getUint32(pointer, isLittle), FOCAL_LENGTH_35MM_TAG);
  return value && tiff.getUint16(value, isLittle);
}
