import { mayManagePeople as allowed } from '@hqms/domain/people';
import { MoreScreen } from '../../pages/more/MoreScreen';
import { DepartmentsScreen } from '../../pages/people/DepartmentsScreen';
import { InviteUserScreen } from '../../pages/people/InviteUserScreen';
import { OrganisationScreen } from '../../pages/people/OrganisationScreen';
import { UserScreen } from '../../pages/people/UserScreen';
import { UsersScreen } from '../../pages/people/UsersScreen';
import { SettingsScreen } from '../../pages/settings/SettingsScreen';
import type { AreaRoutes } from '../types';

export const peopleRoutes: AreaRoutes = {
  tab: 'More',
  screens: {
    More: { component: MoreScreen, path: 'more' },
    Settings: { component: SettingsScreen, path: 'settings' },
    Organisation: { component: OrganisationScreen, path: 'organisation', allowed, hidesTabBar: true },
    Departments: { component: DepartmentsScreen, path: 'departments', allowed },
    Users: { component: UsersScreen, path: 'users', allowed },
    InviteUser: { component: InviteUserScreen, path: 'users/new', allowed, hidesTabBar: true },
    User: { component: UserScreen, path: 'users/:id', allowed, hidesTabBar: true },
  },
};
