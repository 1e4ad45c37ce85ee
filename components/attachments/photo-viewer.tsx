import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StoredImage } from '@/components/attachments/attachment-image';
import { ZoomableView } from '@/components/attachments/zoomable-view';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/feedback/spinner';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAttachmentUri } from '@/hooks/attachments/use-attachment-uri';

type FullPhotoProps = { attachmentId: string; label: string; onSwipe: (step: number) => void };

/** Shows the thumbnail until the full image has loaded, which may be never while offline. */
function FullPhoto({ attachmentId, label, onSwipe }: FullPhotoProps) {
  const { t } = useTranslation(['fields', 'common']);
  const fullImage = useAttachmentUri(attachmentId, 'full');
  const thumbnail = useAttachmentUri(attachmentId, 'thumbnail');
  const uri = fullImage.data ?? thumbnail.data;

  if (uri) {
    return (
      <ZoomableView onSwipe={onSwipe}>
        <View accessible role="img" aria-label={label} className="flex-1">
          <StoredImage uri={uri} contentFit="contain" onError={() => void fullImage.refetch()} />
        </View>
      </ZoomableView>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-4 px-8">
      {fullImage.isFetching ? (
        <Spinner tone="white" size="large" />
      ) : (
        <>
          <Icon name="cloud-off" size={44} tone="on-dark-muted" />
          <Text tone="white" className="text-center">
            {t('photo.loadFailed')}
          </Text>
          <Button variant="overlay" label={t('common:actions.retry')} onPress={fullImage.refetch} />
        </>
      )}
    </View>
  );
}

type PhotoViewerProps = { title: string; attachmentIds: readonly string[]; initialIndex: number; onClose: () => void };

export function PhotoViewer({ title, attachmentIds, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation(['fields', 'common']);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const lastIndex = attachmentIds.length - 1;
  const index = clamp(requestedIndex, 0, lastIndex);
  const attachmentId = attachmentIds[index];
  const photoName = t('photo.name', { number: index + 1, total: attachmentIds.length });
  const moveBy = (step: number) => setRequestedIndex(index + step);

  return (
    <View style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }} className="flex-1">
      <View className="flex-row items-center gap-3 px-4 py-2">
        <Text role="heading" variant="bodyStrong" tone="white" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        <IconButton variant="overlay" icon="close" label={t('common:actions.close')} onPress={onClose} />
      </View>
      {attachmentId && <FullPhoto key={attachmentId} attachmentId={attachmentId} label={photoName} onSwipe={moveBy} />}
      <View className="min-h-[68px] flex-row items-center justify-center gap-5 px-4">
        {lastIndex > 0 && (
          <>
            <IconButton
              variant="overlay"
              icon="chevron-left"
              label={t('photo.previous')}
              isDisabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <Text aria-live="polite" variant="label" tone="white">
              {photoName}
            </Text>
            <IconButton
              variant="overlay"
              icon="chevron-right"
              label={t('photo.next')}
              isDisabled={index === lastIndex}
              onPress={() => moveBy(1)}
            />
          </>
        )}
      </View>
    </View>
  );
}
