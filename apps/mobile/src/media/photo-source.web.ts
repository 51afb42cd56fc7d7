import { mediaApi } from '@horti/core';
import { ApiFailure, readAnswer, requestHeaders, urlOf } from '../platform/index.ts';
import { readFocalLength35Mm } from './jpeg-exif.ts';
import { JPEG_QUALITY, type PhotoSource, shrunkSize } from './picked-photo.ts';
import { fieldsBesideFile } from './upload-fields.ts';

/** EXIF lies at the start of a JPEG, in a segment of at most 64 KB. */
const HEADER_BYTES = 128 * 1024;

export const photoSource: PhotoSource = {
  // expo-image-picker drops the whole selection when one file is not an image, and does not say which.
  choose(limit) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*,.heic',
      multiple: limit > 1,
    });
    return new Promise((resolve) => {
      input.onchange = () =>
        resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file), name: file.name })));
      input.oncancel = () => resolve([]);
      input.click();
    });
  },

  async upload({ uri, name }, purpose, onProgress) {
    const original = await (await fetch(uri)).blob();
    const focalLength35Mm = readFocalLength35Mm(await original.slice(0, HEADER_BYTES).arrayBuffer());
    const form = new FormData();
    for (const [field, value] of Object.entries(fieldsBesideFile(purpose, focalLength35Mm))) form.append(field, value);
    // What the browser cannot decode goes as it is: the exchange converts it, or says what is wrong with it.
    form.append('file', await shrink(original).catch(() => original), name);

    const { status, responseText } = await post(form, onProgress);
    return readAnswer(mediaApi.upload, status, responseText).key;
  },
};

async function shrink(original: Blob): Promise<Blob> {
  const picture = await createImageBitmap(original);
  try {
    const { width, height } = shrunkSize(picture.width, picture.height);
    if (width === picture.width && original.type === 'image/jpeg') return original;

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) return original;
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, width, height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    picture.close();
  }
}

/** `fetch` cannot report an upload's progress. */
function post(form: FormData, onProgress: (share: number) => void): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', urlOf(mediaApi.upload, {}));
    for (const [header, value] of Object.entries(requestHeaders())) request.setRequestHeader(header, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve(request);
    request.onerror = () => reject(new ApiFailure(null));
    request.send(form);
  });
}
