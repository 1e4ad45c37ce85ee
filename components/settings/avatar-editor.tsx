import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserAvatar } from '@/components/accounts/user-avatar';
import { Spinner } from '@/components/ui/feedback/spinner';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import { deleteAvatar, replaceAvatar, type User } from '@/lib/api/generated';
import { decodeBase64 } from '@/lib/platform/files/base64';
import { convertPhoto, pickPhotos, type PickedPhoto } from '@/lib/platform/photos';
import { setCurrentUser } from '@/stores/auth-store';
import { showErrorToast } from '@/stores/toast-store';

const MAX_UPLOAD_EDGE_LENGTH = 512;

/** Deletes the avatar if `photo` is null. */
async function saveAvatar(photo: PickedPhoto | null): Promise<void> {
  const { data: user } = photo
    ? await replaceAvatar({ body: decodeBase64(await convertPhoto(photo, MAX_UPLOAD_EDGE_LENGTH)) })
    : await deleteAvatar();
  await setCurrentUser(user);
}

export function AvatarEditor({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: saveAvatar, onError: showErrorToast });

  function choosePhoto() {
    pickPhotos('library', 1).then(([photo]) => photo && mutate(photo), showErrorToast);
  }

  return (
    <>
      <Pressable
        aria-label={t('photo.change')}
        disabled={isPending}
        onPress={user.avatarUrl ? () => setIsMenuOpen(true) : choosePhoto}
        className="rounded-full"
      >
        <UserAvatar size="large" displayName={user.displayName} avatarUrl={user.avatarUrl} />
        <View className="absolute -bottom-1 -right-1 h-8 w-8 items-center justify-center rounded-full border-2 border-card bg-primary">
          {isPending ? <Spinner tone="white" /> : <Icon name="photo-camera" size={16} tone="white" />}
        </View>
      </Pressable>
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('photo.title')}
        actions={[
          { label: t('photo.choose'), icon: 'photo-library', onPress: choosePhoto },
          { label: t('photo.remove'), icon: 'delete', isDestructive: true, onPress: () => mutate(null) },
        ]}
      />
    </>
  );
}
