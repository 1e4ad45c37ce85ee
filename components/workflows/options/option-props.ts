import type { StepOptions } from '@/lib/workflows/step-form';

export type StepOptionProps = { options: StepOptions; onChange: (changes: Partial<StepOptions>) => void };
