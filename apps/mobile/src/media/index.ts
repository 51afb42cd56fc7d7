export { Gallery } from './Gallery.tsx';
export { Photo } from './Photo.tsx';
export { PhotoRow } from './PhotoRow.tsx';
export { PhotosField } from './PhotosField.tsx';
export { type PhotoUploads, usePhotoUploads } from './use-photo-uploads.ts';
export { type Point, ZoomablePhoto } from './ZoomablePhoto.tsx';
