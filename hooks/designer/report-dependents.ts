import type { FieldDef } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { triggerHaptic } from '@/lib/platform/haptics';
import { showToast } from '@/stores/toast-store';

/** Explains that the field or column `label` cannot be deleted while the rules of `dependents` read it. */
export function reportDependents(label: string, dependents: readonly FieldDef[]): void {
  const dependentLabels = dependents.map((field) => field.label).join(', ');
  triggerHaptic('error');
  showToast({ tone: 'danger', message: i18n.t('designer:canvas.hasDependents', { label, dependentLabels }) });
}
