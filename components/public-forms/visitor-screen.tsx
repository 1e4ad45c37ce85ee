import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitorForm } from '@/components/public-forms/visitor-form';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { Screen } from '@/components/ui/layout/screen';
import { Logo } from '@/components/ui/logo';
import { usePublicForm } from '@/hooks/public-forms/use-public-form';
import { parseApiError } from '@/lib/api/errors';

/** The page behind a public link. It needs no session. */
export function VisitorScreen({ token }: { token: string }) {
  const { t } = useTranslation('publicForms');
  const query = usePublicForm(token);
  const [resetCount, setResetCount] = useState(0);
  const [isSent, setIsSent] = useState(false);
  const { status } = parseApiError(query.error);
  const isClosed = status === 403 || status === 404;

  function resetForm() {
    setResetCount(resetCount + 1);
    setIsSent(false);
  }

  if (query.data && !isClosed && !isSent) {
    return (
      <VisitorForm
        key={resetCount}
        token={token}
        publicForm={query.data.publicForm}
        storedDraft={resetCount === 0 ? query.data.storedDraft : null}
        onSent={() => setIsSent(true)}
        onRefused={query.refetch}
        onReset={resetForm}
      />
    );
  }

  function renderState() {
    if (isSent) {
      return (
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t('visitor.sentTitle')}
          message={t('visitor.sentMessage', { name: query.data?.publicForm.workspaceName })}
          action={{ label: t('visitor.again'), variant: 'tinted', onPress: resetForm }}
        />
      );
    }
    if (isClosed) {
      return (
        <EmptyState
          icon="link-off"
          tone="neutral"
          title={t('visitor.closedTitle')}
          message={t('visitor.closedMessage')}
        />
      );
    }
    return <QueryContent query={query}>{() => null}</QueryContent>;
  }

  return (
    <Screen maxWidth="narrow" headerLeading={<Logo size={32} />}>
      {renderState()}
    </Screen>
  );
}
