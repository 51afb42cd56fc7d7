import { isRefusal, mediaApi } from '@horti/core';
import type { Feature } from '../platform/index.ts';
import { viewPhoto } from './photos.ts';
import { receivePhoto } from './upload.ts';

export const media: Feature = {
  routes(router, exchange) {
    router.handle(mediaApi.upload, ({ actor, http }) => receivePhoto(exchange, actor.id, http.request));
    router.handle(mediaApi.download, async ({ actor, params, query, http: { reply } }) => {
      const photo = await viewPhoto(exchange, actor, params.key, query.size);
      if (isRefusal(photo)) return photo;
      reply.type('image/jpeg');
      // Varying by session keeps a cached photo from the device's next user.
      if (!photo.isIdPhoto)
        reply.headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' });
      return photo.jpeg;
    });
  },
};
