/** In display order. `routeName` is the file in app/(workspace)/(tabs). */
export const TABS = [
  { routeName: 'index', href: '/', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'records', href: '/records', labelKey: 'tabs.records', icon: 'checklist' },
  { routeName: 'scan', href: '/scan', labelKey: 'tabs.scan', icon: 'qr-code-scanner' },
  { routeName: 'processes', href: '/processes', labelKey: 'tabs.processes', icon: 'account-tree' },
  { routeName: 'inbox', href: '/inbox', labelKey: 'tabs.inbox', icon: 'notifications' },
] as const;

export type Tab = (typeof TABS)[number];
