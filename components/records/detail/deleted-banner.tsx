import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import { restoreRecord } from '@/lib/api/generated';
import { fetchAndCacheRecords } from '@/stores/record-store';
import { showErrorToast } from '@/stores/toast-store';

export function DeletedBanner({ recordId }: { recordId: string }) {
  const { t } = useTranslation('records');
  const queryClient = useQueryClient();
  const restoration = useMutation({
    mutationFn: () =>
      fetchAndCacheRecords(
        () => restoreRecord({ path: { recordId } }),
        (response) => [response.data],
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['records'] }),
    onError: showErrorToast,
  });

  return (
    <Banner
      tone="danger"
      icon="delete"
      message={t('deletion.banner')}
      action={{ label: t('deletion.restore'), onPress: restoration.mutate }}
    />
  );
}
