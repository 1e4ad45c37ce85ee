import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import type { EncodingSample, TextEncoding } from '@/lib/imports/encodings';

type EncodingQuestionProps = { samples: EncodingSample[]; onChoose: (encoding: TextEncoding) => void };

export function EncodingQuestion({ samples, onChoose }: EncodingQuestionProps) {
  const { t } = useTranslation('imports');

  return (
    <ListGroup footnote={t('encoding.help')}>
      <ListRow
        leading={<IconTile icon="help" tone="warning" size="large" />}
        title={t('encoding.question')}
        subtitle={t('encoding.source')}
      />
      {samples.map(({ encoding, text }) => (
        <ListRow
          key={encoding}
          title={text}
          subtitle={t(`encoding.names.${encoding}`)}
          onPress={() => onChoose(encoding)}
        />
      ))}
    </ListGroup>
  );
}
