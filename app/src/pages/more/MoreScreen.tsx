import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Row, Rows, Screen, type IconName } from '../../components';
import { useAppNavigation, useCanOpen } from '../../navigation';
import { useActor, useOrganisation, useSession } from '../../services/core';
import type { Tone } from '../../theme';

interface Entry {
  screen: 'Reports' | 'Standards' | 'Users' | 'Departments' | 'Organisation' | 'Settings';
  icon: IconName;
  title: ParseKeys;
  caption: ParseKeys;
}

const GROUPS: { title?: ParseKeys; tone: Tone; entries: Entry[] }[] = [
  {
    title: 'people.more.quality',
    tone: 'accent',
    entries: [
      {
        screen: 'Reports',
        icon: 'chart',
        title: 'people.more.reports',
        caption: 'people.more.reportsCaption',
      },
      {
        screen: 'Standards',
        icon: 'standard',
        title: 'people.more.standards',
        caption: 'people.more.standardsCaption',
      },
    ],
  },
  {
    title: 'people.more.administration',
    tone: 'progress',
    entries: [
      { screen: 'Users', icon: 'people', title: 'people.users.title', caption: 'people.users.caption' },
      {
        screen: 'Departments',
        icon: 'department',
        title: 'people.departments.title',
        caption: 'people.departments.caption',
      },
      {
        screen: 'Organisation',
        icon: 'language',
        title: 'people.organisation.title',
        caption: 'people.organisation.caption',
      },
    ],
  },
  {
    tone: 'neutral',
    entries: [
      {
        screen: 'Settings',
        icon: 'settings',
        title: 'people.settings.title',
        caption: 'people.settings.caption',
      },
    ],
  },
];

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const name = useSession().me?.displayName ?? '';
  const subtitle = `${t(`common.roles.${useActor().role}`)} · ${useOrganisation().name}`;
  return (
    <Screen narrow title={name} subtitle={subtitle} leading={<Avatar name={name} size={52} />}>
      {GROUPS.map(({ title, tone, entries }) => {
        const open = entries.filter(({ screen }) => canOpen(screen));
        return (
          open.length > 0 && (
            <Card key={tone} title={title && t(title)}>
              <Rows>
                {open.map((entry) => (
                  <Row
                    key={entry.screen}
                    icon={entry.icon}
                    tone={tone}
                    title={t(entry.title)}
                    caption={t(entry.caption)}
                    onPress={() => navigation.navigate(entry.screen)}
                  />
                ))}
              </Rows>
            </Card>
          )
        );
      })}
    </Screen>
  );
}
