import { mayManageChecklists, mayManageStandards, mayReadStandards } from '@hqms/domain/standards';
import { ChecklistEditorScreen } from '../../pages/standards/checklist/ChecklistEditorScreen';
import { ChecklistScreen } from '../../pages/standards/checklist/ChecklistScreen';
import { ImportScreen } from '../../pages/standards/import/ImportScreen';
import { StandardsScreen } from '../../pages/standards/list/StandardsScreen';
import { StandardEditorScreen } from '../../pages/standards/standard/StandardEditorScreen';
import { StandardScreen } from '../../pages/standards/standard/StandardScreen';
import type { AreaRoutes } from '../types';

export const standardRoutes: AreaRoutes = {
  tab: 'More',
  screens: {
    Standards: { component: StandardsScreen, path: 'standards', allowed: mayReadStandards },
    Standard: { component: StandardScreen, path: 'standards/:id', allowed: mayReadStandards },
    StandardEditor: {
      component: StandardEditorScreen,
      path: 'standard-editor',
      allowed: mayManageStandards,
      hidesTabBar: true,
    },
    Checklist: { component: ChecklistScreen, path: 'checklists/:id', allowed: mayReadStandards },
    ChecklistEditor: {
      component: ChecklistEditorScreen,
      path: 'checklist-editor',
      allowed: mayManageChecklists,
      hidesTabBar: true,
    },
    Import: {
      component: ImportScreen,
      path: 'import/:kind',
      allowed: mayManageChecklists,
      hidesTabBar: true,
    },
  },
};
