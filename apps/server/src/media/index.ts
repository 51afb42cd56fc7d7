export { diskMediaStore } from './disk-store.ts';
export { media } from './feature.ts';
export { findPhotos, type Photo, publishPhotos, readLotPhoto, storePhoto } from './photos.ts';
export { findFirstUse, recordPhotoUse, refuseLotPhotos } from './provenance.ts';
