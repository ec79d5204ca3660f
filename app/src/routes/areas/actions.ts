import { actionFilterSchema, type ActionFilter } from '@hqms/domain/actions';
import { parse } from '@hqms/domain/validation';
import { ActionListScreen } from '../../pages/actions/ActionListScreen';
import { ActionScreen } from '../../pages/actions/detail/ActionScreen';
import { ActionEditorScreen } from '../../pages/actions/editor/ActionEditorScreen';
import type { AreaRoutes } from '../types';

/** A damaged link opens the whole list. */
function filterIn(text: string): ActionFilter {
  try {
    return parse(actionFilterSchema, JSON.parse(text));
  } catch {
    return {};
  }
}

export const actionRoutes: AreaRoutes = {
  tab: 'Audits',
  screens: {
    Action: { component: ActionScreen, path: 'actions/:id' },
    ActionEditor: { component: ActionEditorScreen, path: 'actions/edit', hidesTabBar: true },
    ActionList: {
      component: ActionListScreen,
      path: 'actions',
      parse: { filter: filterIn },
      stringify: { filter: (filter) => JSON.stringify(filter ?? {}) },
    },
  },
};
