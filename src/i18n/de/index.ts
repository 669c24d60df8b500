import type { Translations } from '../en';
import { account } from './account';
import { assistant } from './assistant';
import { authorization } from './authorization';
import { backup } from './backup';
import { common } from './common';
import { connections } from './connections';
import { dashboards } from './dashboards';
import { deletion } from './deletion';
import { entry } from './entry';
import { health } from './health';
import { insights } from './insights';
import { legal } from './legal';
import { metricDetail } from './metricDetail';
import { metricEditor } from './metricEditor';
import { milestone } from './milestone';
import { paywall } from './paywall';
import { reading } from './reading';
import { reminders } from './reminders';
import { search } from './search';
import { settings } from './settings';
import { sources } from './sources';
import { sync } from './sync';
import { validation } from './validation';
import { widgets } from './widgets';

export const de: Translations = {
  account,
  assistant,
  authorization,
  backup,
  common,
  connections,
  dashboards,
  deletion,
  entry,
  health,
  insights,
  legal,
  metricDetail,
  metricEditor,
  milestone,
  paywall,
  reading,
  reminders,
  search,
  settings,
  sources,
  sync,
  validation,
  widgets,
};
