import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/inputs/search-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import { triggerHaptic } from '@/lib/platform/haptics';
import { normalizeText } from '@/lib/search/normalize-text';

const MIN_SEARCHABLE_OPTION_COUNT = 8;
const MAX_RENDERED_OPTION_COUNT = 60;

export type SheetOption<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
  /** An Avatar or an IconTile. */
  leading?: ReactNode;
};

type OptionListProps<Value extends string> = {
  options: readonly SheetOption<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  isMultiple: boolean;
  isSearchable: boolean;
};

function OptionList<Value extends string>({
  options,
  selectedValues,
  onSelect,
  isMultiple,
  isSearchable,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter(({ label, description = '' }) =>
    normalizeText(`${label} ${description}`).includes(normalizeText(query)),
  );

  function renderOption(option: SheetOption<Value>) {
    const isSelected = selectedValues.includes(option.value);
    const unselectedIcon = isMultiple && <Icon name="radio-button-unchecked" tone="muted" />;
    return (
      <ListRow
        key={option.value}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        leading={option.leading}
        trailing={isSelected ? <Icon name="check-circle" tone="accent" /> : unselectedIcon}
        hasChevron={false}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  return (
    <>
      {isSearchable && <SearchField placeholder={t('actions.search')} value={query} onChangeText={setQuery} />}
      {/* A fixed height keeps the search field stationary while the results change. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className={isSearchable ? 'h-96' : 'grow-0'}
      >
        {matchingOptions.length === 0 ? (
          <Text variant="secondary" tone="muted" className="py-8 text-center">
            {t(options.length === 0 ? 'field.noOptions' : 'field.noMatches')}
          </Text>
        ) : (
          <ListGroup footnote={matchingOptions.length > MAX_RENDERED_OPTION_COUNT ? t('field.moreOptions') : undefined}>
            {matchingOptions.slice(0, MAX_RENDERED_OPTION_COUNT).map(renderOption)}
          </ListGroup>
        )}
      </ScrollView>
    </>
  );
}

type SelectionProps<Value> =
  | { isMultiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { isMultiple: true; values: readonly Value[]; onValuesChange: (values: Value[]) => void };

type OptionSheetProps<Value extends string> = SelectionProps<Value> & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  /** Defaults to true from eight options. */
  isSearchable?: boolean;
  footer?: ReactNode;
};

/** A single choice closes the sheet. A multiple choice reports each toggle and closes with Done. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const {
    isOpen,
    onClose,
    title,
    subtitle,
    options,
    footer,
    isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT,
  } = props;
  const { t } = useTranslation();
  const selectedValues = props.isMultiple
    ? props.values
    : [props.value].filter((value) => value !== null && value !== undefined);

  function selectValue(value: Value) {
    triggerHaptic('selection');
    if (props.isMultiple) {
      props.onValuesChange(xor(props.values, [value]));
    } else {
      onClose();
      props.onChange(value);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      footer={footer ?? (props.isMultiple && <Button label={t('actions.done')} onPress={onClose} />)}
    >
      <OptionList
        options={options}
        selectedValues={selectedValues}
        onSelect={selectValue}
        isMultiple={props.isMultiple ?? false}
        isSearchable={isSearchable}
      />
    </Sheet>
  );
}
