import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DesignerContext } from '@/components/designer/designer-context';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { ProcessStatusBadge } from '@/components/processes/process-status-badge';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/feedback/banner';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { Screen, type ScreenProps } from '@/components/ui/layout/screen';
import { useIsWideLayout } from '@/hooks/ui/use-is-wide-layout';
import type { Process } from '@/lib/api/generated';
import { mergeClassNames } from '@/lib/ui/class-names';

type DesignerScreenProps = Omit<ScreenProps, 'back' | 'title'> & {
  process: Process;
  /** Replaces the status badge, and makes leaving the designer ask for confirmation. */
  hasUnsavedChanges?: boolean;
  onDiscard?: () => void;
};

/** The frame that each designer tab renders with its own header `actions`. */
export function DesignerScreen({
  process,
  hasUnsavedChanges = false,
  onDiscard,
  maxWidth,
  children,
  ...screenProps
}: DesignerScreenProps) {
  const { t } = useTranslation(['designer', 'common']);
  const designer = useContext(DesignerContext);
  const isWideLayout = useIsWideLayout();

  const tabs = designer && designer.tabNames.length > 1 && (
    <SegmentedControl
      role="tab"
      label={t('tabs.label')}
      options={designer.tabNames.map((tabName) => ({ value: tabName, label: t(`tabs.${tabName}`) }))}
      value={designer.tabName}
      onChange={designer.selectTab}
      className={isWideLayout ? 'w-[360px]' : '-my-[3px]'}
    />
  );

  return (
    <Screen
      back={{ label: t('common:tabs.processes'), fallbackHref: '/processes' }}
      headerCenter={isWideLayout && tabs}
      title={process.name}
      titleAccessory={
        hasUnsavedChanges ? (
          <Badge tone="warning" label={t('unsavedChanges')} />
        ) : (
          <ProcessStatusBadge status={process.status} />
        )
      }
      // Every tab has the same frame, so that switching tabs moves no control.
      maxWidth="wide"
      {...screenProps}
    >
      {hasUnsavedChanges && <UnsavedChangesGuard onDiscard={onDiscard} />}
      {!isWideLayout && tabs}
      <View
        className={mergeClassNames(
          'gap-3',
          screenProps.isScrollable === false ? 'flex-1' : 'grow',
          maxWidth !== 'wide' && 'w-full max-w-[728px] self-center',
        )}
      >
        {designer?.hasUnsavedForm && designer.tabName !== 'form' && (
          <Banner
            tone="warning"
            message={t('unsavedForm')}
            action={{ label: t('saveForm'), onPress: designer.saveForm }}
          />
        )}
        {children}
      </View>
    </Screen>
  );
}
