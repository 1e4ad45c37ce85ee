import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useFormatContext } from '@/hooks/fields/use-format-context';
import type { FieldDef, PublicAccess, PublicLink } from '@/lib/api/generated';
import { isBlank } from '@/lib/fields/blank-values';
import { formatFieldValue } from '@/lib/fields/values';

type LinkListProps = { access: PublicAccess; fields: FieldDef[]; onOpenLink: (link: PublicLink) => void };

const joinLabels = (fields: FieldDef[]) => fields.map(({ label }) => label).join(' · ');

/** The links of a process, and which of its fields they show. */
export function LinkList({ access: { links, privateFieldKeys }, fields, onOpenLink }: LinkListProps) {
  const { t } = useTranslation('publicForms');
  const context = useFormatContext(
    fields,
    links.map(({ presetValues }) => presetValues),
  );
  const [privateFields, publicFields] = partition(fields, ({ key }) => privateFieldKeys.includes(key));

  function describeLink({ presetValues, createdAt }: PublicLink): string {
    const presets = fields
      .filter(({ key }) => !isBlank(presetValues[key]))
      .map((field) => `${field.label}: ${formatFieldValue(field, presetValues[field.key], context)}`);
    return [...presets, t('links.created', { date: context.formatter.formatDate(createdAt) })].join(' · ');
  }

  return (
    <>
      {links.length === 0 ? (
        <Card>
          <EmptyState icon="qr-code-2" title={t('empty.title')} message={t('empty.message')} className="px-1 py-3" />
        </Card>
      ) : (
        <ListGroup caption={t('links.title')}>
          {links.map((link) => (
            <ListRow
              key={link.id}
              leading={<IconTile icon="qr-code-2" />}
              title={link.label ?? t('links.unnamed')}
              subtitle={describeLink(link)}
              onPress={() => onOpenLink(link)}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup caption={t('fields.title')} footnote={t('fields.footnote')}>
        <ListRow
          leading={<IconTile icon="visibility" tone="success" />}
          title={t('fields.shown', { count: publicFields.length })}
          subtitle={joinLabels(publicFields)}
        />
        {privateFields.length > 0 && (
          <ListRow
            leading={<IconTile icon="visibility-off" tone="neutral" />}
            title={t('fields.private', { count: privateFields.length })}
            subtitle={joinLabels(privateFields)}
          />
        )}
      </ListGroup>
    </>
  );
}
