import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TONE_BY_PROCESS_COLOR } from '@/components/processes/process-icon';
import { IconTile } from '@/components/ui/icon-tile';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { Pressable } from '@/components/ui/pressable';
import type { Process } from '@/lib/api/generated';
import { zProcess } from '@/lib/api/generated/zod.gen';
import { triggerHaptic } from '@/lib/platform/haptics';
import { PROCESS_ICONS, type ProcessIconName } from '@/lib/processes/process-icons';
import { mergeClassNames } from '@/lib/ui/class-names';

export type Appearance = { icon: ProcessIconName; color: Process['color'] };

type TileGridProps<Value> = {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  renderTile: (option: Value) => ReactNode;
  onChange: (value: Value) => void;
};

function TileGrid<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  renderTile,
  onChange,
}: TileGridProps<Value>) {
  function selectOption(option: Value) {
    triggerHaptic('selection');
    onChange(option);
  }

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="-mx-2 flex-row flex-wrap gap-y-0.5">
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-label={getOptionLabel(option)}
            aria-checked={option === value}
            onPress={() => selectOption(option)}
            className="w-[16.66%] items-center rounded-card"
          >
            <View
              className={mergeClassNames(
                'rounded-card border-2 p-0.5',
                option === value ? 'border-foreground' : 'border-transparent',
              )}
            >
              {renderTile(option)}
            </View>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}

export function AppearancePicker({ value, onChange }: { value: Appearance; onChange: (value: Appearance) => void }) {
  const { t } = useTranslation('processes');

  return (
    <>
      <TileGrid
        label={t('details.color')}
        options={zProcess.shape.color.options}
        value={value.color}
        getOptionLabel={(color) => t(`colors.${color}`)}
        renderTile={(color) => <IconTile icon={value.icon} tone={TONE_BY_PROCESS_COLOR[color]} size="large" />}
        onChange={(color) => onChange({ ...value, color })}
      />
      <TileGrid
        label={t('details.icon')}
        options={PROCESS_ICONS}
        value={value.icon}
        getOptionLabel={(icon) => t(`icons.${icon}`)}
        renderTile={(icon) => (
          <IconTile
            icon={icon}
            tone={icon === value.icon ? TONE_BY_PROCESS_COLOR[value.color] : 'neutral'}
            size="large"
          />
        )}
        onChange={(icon) => onChange({ ...value, icon })}
      />
    </>
  );
}
