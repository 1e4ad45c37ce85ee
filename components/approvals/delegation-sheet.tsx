import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberSelectRow } from '@/components/members/member-select-row';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { DateRow } from '@/components/ui/inputs/pickers/date-field';
import { FieldError } from '@/components/ui/inputs/field-frame';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { ListGroup } from '@/components/ui/lists/list-group';
import { Sheet } from '@/components/ui/sheets/sheet';
import { refreshSecurityData, useSecurityMutation } from '@/hooks/security/use-security-mutation';
import { useRequestForm } from '@/hooks/ui/use-request-form';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage } from '@/lib/api/errors';
import { deleteDelegationPeriod, saveDelegationPeriod } from '@/lib/api/generated';
import { delegationFormSchema, getDelegationFormValues, listUncoveredProcesses } from '@/lib/approvals/delegation-form';
import { getCurrentCalendarDate, parseCalendarDate } from '@/lib/formatting/calendar-dates';
import { findMember } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';
import { showToast } from '@/stores/toast-store';

type DelegationFormProps = { userId: string; onClose: () => void };

function DelegationForm({ userId, onClose }: DelegationFormProps) {
  const { t } = useTranslation(['approvals', 'common']);
  const snapshot = useSnapshot();
  const period = findMember(snapshot, userId)?.delegationPeriod;
  const path = { workspaceId: snapshot.workspace.id, userId };

  function closeWithToast(message: string) {
    onClose();
    showToast({ message });
  }

  const deletion = useSecurityMutation(() => deleteDelegationPeriod({ path }));
  const form = useRequestForm({
    schema: delegationFormSchema,
    defaultValues: getDelegationFormValues(period),
    async sendRequest(values) {
      const utcOffsetMinutes = -parseCalendarDate(values.firstDay).getTimezoneOffset();
      await saveDelegationPeriod({ path, body: { ...values, utcOffsetMinutes } });
      await refreshSecurityData();
      closeWithToast(t('delegation.saved'));
    },
  });
  const firstDay = useController({ control: form.control, name: 'firstDay' }).field;
  const lastDay = useController({ control: form.control, name: 'lastDay' });
  const delegate = useController({ control: form.control, name: 'delegateId' });
  const delegateId = delegate.field.value;
  const uncoveredNames = delegateId ? listUncoveredProcesses(snapshot, userId, delegateId).map(({ name }) => name) : [];

  return (
    <>
      <View className="gap-1.5">
        <ListGroup>
          <DateRow label={t('delegation.firstDay')} value={firstDay.value} onChange={firstDay.onChange} />
          <DateRow
            label={t('delegation.lastDay')}
            value={lastDay.field.value}
            minimumDate={getCurrentCalendarDate()}
            onChange={lastDay.field.onChange}
          />
        </ListGroup>
        {lastDay.fieldState.error?.message && <FieldError message={lastDay.fieldState.error.message} />}
      </View>
      <View className="gap-1.5">
        <ListGroup footnote={t('delegation.delegateHelp')}>
          <MemberSelectRow
            label={t('delegation.delegate')}
            value={delegateId}
            excludedUserId={userId}
            onChange={(newId) => delegate.field.onChange(newId ?? '')}
          />
        </ListGroup>
        {delegate.fieldState.error?.message && <FieldError message={delegate.fieldState.error.message} />}
      </View>
      {uncoveredNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('delegation.uncovered', {
            name: getMemberName(snapshot, delegateId),
            processes: uncoveredNames.join(', '),
          })}
        />
      )}
      {deletion.error && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
      <FormSubmit form={form} label={t('common:actions.save')} />
      {period && (
        <Button
          variant="danger"
          label={t('delegation.remove')}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate(undefined, { onSuccess: () => closeWithToast(t('delegation.removed')) })}
        />
      )}
    </>
  );
}

export function DelegationSheet({ isOpen, ...formProps }: DelegationFormProps & { isOpen: boolean }) {
  const { t } = useTranslation('approvals');
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={t('delegation.title')} subtitle={t('delegation.help')}>
      <DelegationForm {...formProps} />
    </Sheet>
  );
}
