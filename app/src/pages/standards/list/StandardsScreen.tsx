import { mayManageChecklists, mayManageStandards } from '@hqms/domain/standards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Screen, SearchField, Segmented, Toolbar } from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useActor } from '../../../services/core';
import { ChecklistList } from './ChecklistList';
import { NewChecklistDialog } from './NewChecklistDialog';
import { StandardList } from './StandardList';

export function StandardsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'Standards'>();
  const actor = useActor();
  const view = useParams<'Standards'>()?.view ?? 'checklists';
  const [query, setQuery] = useState('');
  const [archived, setArchived] = useState(false);
  const [isStarting, setStarting] = useState(false);
  const showsStandards = view === 'standards';
  const mayAdd = showsStandards ? mayManageStandards(actor) : mayManageChecklists(actor);
  const add = showsStandards
    ? { label: t('standards.list.newStandard'), onPress: () => navigation.navigate('StandardEditor') }
    : { label: t('standards.list.newChecklist'), onPress: () => setStarting(true) };

  return (
    <Screen
      title={t('standards.title')}
      subtitle={t('standards.subtitle')}
      scroll={false}
      mainAction={mayAdd && { ...add, icon: 'add' }}
      toolbar={
        <Toolbar
          tabs={
            <Segmented<typeof view>
              label={t('standards.title')}
              value={view}
              onChange={(next) => navigation.setParams({ view: next })}
              options={[
                { value: 'checklists', label: t('standards.checklists') },
                { value: 'standards', label: t('standards.title') },
              ]}
            />
          }
          search={<SearchField onSearch={setQuery} pauseMs={0} />}
        >
          {mayAdd && (
            <Button
              label={t('standards.list.import')}
              icon="upload"
              variant="secondary"
              compact
              onPress={() =>
                navigation.navigate('Import', { kind: showsStandards ? 'standard' : 'checklist' })
              }
            />
          )}
          {!showsStandards && (
            <Chip
              label={t('standards.showArchived')}
              icon="archive"
              selected={archived}
              onPress={() => setArchived(!archived)}
            />
          )}
        </Toolbar>
      }
    >
      {showsStandards ? <StandardList query={query} /> : <ChecklistList query={query} archived={archived} />}
      {isStarting && <NewChecklistDialog onClose={() => setStarting(false)} />}
    </Screen>
  );
}
