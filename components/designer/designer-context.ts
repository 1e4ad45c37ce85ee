import { createContext } from 'react';

export type DesignerTabName = 'form' | 'workflow' | 'notifications';

type DesignerContextValue = {
  tabNames: DesignerTabName[];
  /** The tab that renders the consumer. Inactive tabs stay mounted, so it is not always the visible one. */
  tabName: DesignerTabName;
  selectTab: (tabName: DesignerTabName) => void;
  hasUnsavedForm: boolean;
  /** Resolves to false, and shows the reason on the Form tab, if the form cannot be saved. */
  saveForm: () => Promise<boolean>;
};

/** Null for a tab that is rendered outside ProcessDesigner. */
export const DesignerContext = createContext<DesignerContextValue | null>(null);
