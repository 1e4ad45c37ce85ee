import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import { MenuSheet } from '@/components/ui/sheets/menu-sheet';
import { useEditorContext } from '@/components/workflows/editor-context';
import { getErrorMessage, parseApiError } from '@/lib/api/errors';
import { showErrorToast } from '@/stores/toast-store';

export function SaveErrorBanner() {
  const { t } = useTranslation('workflows', { keyPrefix: 'saving' });
  const { saveError, saveChanges, resolveConflict } = useEditorContext().workflow;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { code, isNetworkError } = parseApiError(saveError);

  if (!saveError) return null;
  if (isNetworkError) return <Banner tone="warning" icon="cloud-off" message={t('offline')} onRetry={saveChanges} />;
  if (code !== 'version_conflict') {
    return <Banner tone="danger" message={t('failed', { reason: getErrorMessage(saveError) })} onRetry={saveChanges} />;
  }

  return (
    <>
      <Banner
        tone="danger"
        message={t('conflict')}
        action={{ label: t('resolve'), onPress: () => setIsMenuOpen(true) }}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('conflictTitle')}
        actions={(['local', 'remote'] as const).map((resolution) => ({
          label: t(`${resolution}.label`),
          description: t(`${resolution}.description`),
          icon: resolution === 'local' ? 'cloud-upload' : 'cloud-download',
          onPress: () => resolveConflict(resolution).catch(showErrorToast),
        }))}
      />
    </>
  );
}
