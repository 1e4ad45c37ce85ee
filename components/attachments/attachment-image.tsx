import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useAttachmentUri } from '@/hooks/attachments/use-attachment-uri';
import type { ImageVariant } from '@/lib/attachments/attachments';
import { mergeClassNames } from '@/lib/ui/class-names';

type AttachmentImageProps = {
  attachmentId: string;
  variant: ImageVariant;
  contentFit: ImageContentFit;
  /** Sets the size. */
  className: string;
};

/** Decorative: the enclosing element carries the accessible name. */
export function AttachmentImage({ attachmentId, variant, contentFit, className }: AttachmentImageProps) {
  const { data: uri, isError, refetch } = useAttachmentUri(attachmentId, variant);

  return (
    <View className={mergeClassNames('items-center justify-center overflow-hidden', className)}>
      {uri ? (
        <StoredImage uri={uri} contentFit={contentFit} onError={() => void refetch()} />
      ) : (
        <Icon name={isError ? 'cloud-off' : 'image'} tone="muted" />
      )}
    </View>
  );
}

type StoredImageProps = {
  uri: string;
  contentFit: ImageContentFit;
  /** Called if the file is gone, as a local one is once its change has been applied. */
  onError: () => void;
};

/** Fills its parent. It bypasses expo-image's disk cache, which would retain the image after access is revoked. */
export function StoredImage({ uri, contentFit, onError }: StoredImageProps) {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit={contentFit}
      draggable={false}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
