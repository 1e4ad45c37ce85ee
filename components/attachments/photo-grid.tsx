import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentImage } from '@/components/attachments/attachment-image';
import { PhotoViewer } from '@/components/attachments/photo-viewer';
import { RemoveImageButton } from '@/components/attachments/remove-image-button';
import { Pressable } from '@/components/ui/pressable';
import { FullScreenModal } from '@/components/ui/sheets/full-screen-modal';
import { mergeClassNames } from '@/lib/ui/class-names';

type PhotoGridProps = {
  /** The title of the viewer. */
  label: string;
  attachmentIds: readonly string[];
  /** Sets the size of a thumbnail. */
  tileClassName: string;
  onRemove?: (attachmentId: string) => void;
  /** Further tiles after the photos. */
  children?: ReactNode;
};

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ label, attachmentIds, tileClassName, onRemove, children }: PhotoGridProps) {
  const { t } = useTranslation('fields');
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const closeViewer = () => setViewerIndex(null);

  return (
    <View className="max-w-full flex-row flex-wrap gap-2">
      {attachmentIds.map((attachmentId, index) => (
        <View key={attachmentId}>
          <Pressable
            aria-label={t('photo.name', { number: index + 1, total: attachmentIds.length })}
            onPress={() => setViewerIndex(index)}
            className="rounded-field"
          >
            <AttachmentImage
              attachmentId={attachmentId}
              variant="thumbnail"
              contentFit="cover"
              className={mergeClassNames('rounded-field bg-track', tileClassName)}
            />
          </Pressable>
          {onRemove && (
            <RemoveImageButton
              label={t('photo.remove', { number: index + 1 })}
              onPress={() => onRemove(attachmentId)}
              className="-right-2 -top-2"
            />
          )}
        </View>
      ))}
      {children}
      <FullScreenModal isOpen={viewerIndex !== null} onClose={closeViewer} label={label}>
        <PhotoViewer
          title={label}
          attachmentIds={attachmentIds}
          initialIndex={viewerIndex ?? 0}
          onClose={closeViewer}
        />
      </FullScreenModal>
    </View>
  );
}
