import { mediaApi, type PhotoSize } from '@horti/core';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../kit/index.ts';
import { onSessionEnd, requestHeaders, urlOf } from '../platform/index.ts';

onSessionEnd(() => void Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]));

interface Props extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  photoKey: string;
  size: PhotoSize;
  /** Left out for a photo that only decorates the words beside it. */
  label?: string;
  /** Keeps an ID photo out of the device's caches. */
  isPrivate?: boolean;
  style: ViewProps['style'];
}

export function Photo({ photoKey, size, label = '', isPrivate, style, ...image }: Props): ReactNode {
  // On the web, a new source object fetches the photo again.
  const source = useMemo(
    () => ({
      uri: urlOf(mediaApi.download, { params: { key: photoKey }, query: { size } }),
      headers: requestHeaders(),
    }),
    [photoKey, size],
  );
  return (
    <View style={[{ backgroundColor: useTheme().sunken, overflow: 'hidden' }, style]}>
      <Image
        {...image}
        source={source}
        accessibilityLabel={label}
        cachePolicy={isPrivate ? 'none' : 'memory-disk'}
        style={{ flex: 1 }}
      />
    </View>
  );
}
