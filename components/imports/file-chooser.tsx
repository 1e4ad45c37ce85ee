import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/feedback/progress-bar';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Text } from '@/components/ui/text';
import type { FileUpload } from '@/hooks/imports/use-file-upload';
import { mergeClassNames } from '@/lib/ui/class-names';

const HINTS = [
  { name: 'formats', icon: 'table-chart', tone: 'success' },
  { name: 'preview', icon: 'visibility', tone: 'info' },
] as const;

/** A sheet whose rows turn into record cards. */
function Illustration() {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-3 rounded-field bg-inset py-6">
      <View className="w-24 overflow-hidden rounded-badge bg-card">
        {range(5).map((rowIndex) => (
          <View
            key={rowIndex}
            className={mergeClassNames(
              'h-5 flex-row items-center gap-1.5 px-2',
              rowIndex === 0 ? 'bg-approve' : 'border-t border-border/50',
            )}
          >
            {range(3).map((columnIndex) => (
              <View
                key={columnIndex}
                className={mergeClassNames('h-1 flex-1 rounded-full', rowIndex === 0 ? 'bg-white' : 'bg-border')}
              />
            ))}
          </View>
        ))}
      </View>
      <Icon name="arrow-forward" tone="muted" />
      <View className="w-24 gap-1.5">
        {range(3).map((cardIndex) => (
          <View key={cardIndex} className="flex-row items-center gap-2 rounded-badge bg-card p-2">
            <View className="h-3.5 w-3.5 rounded bg-brand" />
            <View className="flex-1 gap-1">
              <View className="h-1 rounded-full bg-muted" />
              <View className="h-1 w-2/3 rounded-full bg-border" />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

export function FileChooser({ upload, isNewProcess }: { upload: FileUpload; isNewProcess: boolean }) {
  const { t } = useTranslation('imports');
  const { pendingFileName, progress } = upload;
  const progressLabel = t(progress < 1 ? 'upload.sending' : 'upload.reading');
  const message = t(isNewProcess ? 'upload.newMessage' : 'upload.existingMessage');

  return (
    <>
      <Card className="gap-4 pb-5">
        <Illustration />
        <View className="gap-1 px-2">
          <Text variant="subheading" className="text-center">
            {pendingFileName ?? t('upload.heading')}
          </Text>
          <Text aria-live="polite" variant="secondary" tone="muted" className="text-center">
            {pendingFileName ? progressLabel : message}
          </Text>
        </View>
        {pendingFileName ? <ProgressBar progress={progress} label={progressLabel} /> : null}
      </Card>
      <ListGroup>
        {HINTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`upload.hints.${name}.title`)}
            subtitle={t(`upload.hints.${name}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
