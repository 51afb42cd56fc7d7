import { mediaApi } from '@horti/core';
import { File, UploadType } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ApiFailure, readAnswer, requestHeaders, urlOf } from '../platform/index.ts';
import { focalLengthOf, JPEG_QUALITY, type PhotoSource, shrunkSize } from './picked-photo.ts';
import { fieldsBesideFile } from './upload-fields.ts';

export const photoSource: PhotoSource = {
  async choose(limit) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      exif: true,
    });
    return (assets ?? []).map(({ uri, fileName, exif }) => ({
      uri,
      name: fileName ?? new File(uri).name,
      focalLength35Mm: focalLengthOf(exif),
    }));
  },

  async upload({ uri, focalLength35Mm }, purpose, onProgress) {
    // What the phone cannot decode goes as it is, and the exchange says what is wrong with it.
    const file = new File(await shrink(uri).catch(() => uri));
    const { status, body } = await file
      .upload(urlOf(mediaApi.upload, {}), {
        uploadType: UploadType.MULTIPART,
        headers: requestHeaders(),
        parameters: fieldsBesideFile(purpose, focalLength35Mm),
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      })
      .catch((cause: unknown) => {
        throw new ApiFailure(null, { cause });
      });
    return readAnswer(mediaApi.upload, status, body).key;
  },
};

async function shrink(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const shrunk = await ImageManipulator.manipulate(original)
    .resize(shrunkSize(original.width, original.height))
    .renderAsync();
  try {
    return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // Twelve decoded photos would not fit in a cheap phone's memory.
    original.release();
    shrunk.release();
  }
}
