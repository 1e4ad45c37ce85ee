import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { PhotoGrid } from '@/components/attachments/photo-grid';
import {
  type FieldDisplayProps,
  type FieldInputProps,
  type FieldView,
  getFrameProps,
} from '@/components/fields/field-view';
import { Banner } from '@/components/ui/feedback/banner';
import { Spinner } from '@/components/ui/feedback/spinner';
import { Icon } from '@/components/ui/icon';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { Pressable } from '@/components/ui/pressable';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import { usePhotoList } from '@/hooks/attachments/use-photo-list';
import { MAX_PHOTO_COUNT } from '@/lib/fields/field-types/photo';
import { mergeClassNames } from '@/lib/ui/class-names';

const TILE_CLASS_NAME = 'h-20 w-20 items-center justify-center rounded-field';

function PhotoInput({ field, value, onChange, error, registerTask }: FieldInputProps<string[]>) {
  const { t } = useTranslation('fields');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const attachmentIds = value ?? [];
  const photoList = usePhotoList({ fieldKey: field.key, attachmentIds, onChange, registerTask });
  const isIdle = photoList.convertingCount === 0;

  function chooseSource() {
    // A browser's file dialog offers the camera itself.
    if (Platform.OS === 'web') void photoList.addPhotos('library');
    else setIsMenuOpen(true);
  }

  return (
    <FieldFrame {...getFrameProps(field, photoList.errorMessage ?? error)}>
      <PhotoGrid
        label={field.label}
        attachmentIds={attachmentIds}
        tileClassName={TILE_CLASS_NAME}
        onRemove={isIdle ? photoList.removePhoto : undefined}
      >
        {range(photoList.convertingCount).map((index) => (
          <View key={index} className={mergeClassNames(TILE_CLASS_NAME, 'bg-track')}>
            <Spinner />
          </View>
        ))}
        {isIdle && attachmentIds.length < MAX_PHOTO_COUNT && (
          <Pressable
            aria-label={t('photo.add', { label: field.label })}
            onPress={chooseSource}
            className={mergeClassNames(
              TILE_CLASS_NAME,
              'border border-dashed bg-card',
              error ? 'border-danger' : 'border-muted/50',
            )}
          >
            <Icon name="add-a-photo" size={26} tone="accent" />
          </Pressable>
        )}
      </PhotoGrid>
      {photoList.isCameraDenied && (
        <Banner
          tone="warning"
          icon="no-photography"
          message={t('photo.cameraDenied')}
          action={{ label: t('camera.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={field.label}
        actions={[
          { label: t('photo.camera'), icon: 'photo-camera', onPress: () => photoList.addPhotos('camera') },
          { label: t('photo.library'), icon: 'photo-library', onPress: () => photoList.addPhotos('library') },
        ]}
      />
    </FieldFrame>
  );
}

function PhotoDisplay({ field, value }: FieldDisplayProps<string[]>) {
  return <PhotoGrid label={field.label} attachmentIds={value} tileClassName="h-14 w-14" />;
}

export const photoView: FieldView<string[]> = { icon: 'photo-camera', Input: PhotoInput, Display: PhotoDisplay };
