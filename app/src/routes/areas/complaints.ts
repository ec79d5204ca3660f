import { ComplaintScreen } from '../../pages/complaints/detail/ComplaintScreen';
import { ComplaintEditorScreen } from '../../pages/complaints/form/ComplaintEditorScreen';
import { ComplaintsScreen } from '../../pages/complaints/list/ComplaintsScreen';
import type { AreaRoutes } from '../types';

export const complaintRoutes: AreaRoutes = {
  tab: 'Complaints',
  screens: {
    Complaints: { component: ComplaintsScreen, path: 'complaints' },
    ComplaintEditor: { component: ComplaintEditorScreen, path: 'complaints/form', hidesTabBar: true },
    Complaint: { component: ComplaintScreen, path: 'complaints/:id' },
  },
};
