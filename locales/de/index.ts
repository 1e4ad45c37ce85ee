import accounts from './accounts.json';
import approvals from './approvals.json';
import common from './common.json';
import dashboard from './dashboard.json';
import designer from './designer.json';
import errors from './errors.json';
import exportTexts from './exports.json';
import fields from './fields.json';
import imports from './imports.json';
import lists from './lists.json';
import notifications from './notifications.json';
import processes from './processes.json';
import publicForms from './public-forms.json';
import qr from './qr.json';
import records from './records.json';
import search from './search.json';
import security from './security.json';
import settings from './settings.json';
import sync from './sync.json';
import workflows from './workflows.json';
import workspaces from './workspaces.json';

export const de = {
  accounts,
  approvals,
  common,
  dashboard,
  designer,
  errors,
  exports: exportTexts,
  fields,
  imports,
  lists,
  notifications,
  processes,
  publicForms,
  qr,
  records,
  search,
  security,
  settings,
  sync,
  workflows,
  workspaces,
};
