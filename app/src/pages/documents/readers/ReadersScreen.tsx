import { matchesSearch, type Id } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Card, DepartmentChip, LoadedScreen, Notice, RecordList, Row } from '../../../components';
import { Screen, SearchField, StatusTabs, Toolbar, useFormat } from '../../../components';
import { useParams } from '../../../navigation';
import { useDepartments, useRecord } from '../../../services/core';
import { documentResource, versionResource } from '../../../services/documents';
import { space } from '../../../theme';
import { useReaders, type Reader } from './useReaders';

const VIEWS = ['pending', 'done'] as const;

export function ReadersScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'DocumentReaders'>();
  const read = useRecord(versionResource, id);
  const title = useRecord(documentResource, read.data?.documentId).data?.title;
  const readers = useReaders(id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('pending');
  const [departmentId, setDepartmentId] = useState<Id>();
  const [q, setQ] = useState('');

  const wanted = readers.items.filter(
    (one) =>
      (!departmentId || one.departmentIds.includes(departmentId)) && matchesSearch([one.displayName], q),
  );
  const lists = {
    pending: wanted.filter((one) => !one.acknowledgedAt),
    done: wanted.filter((one) => one.acknowledgedAt),
  };
  const tabs = VIEWS.map((value) => ({
    value,
    label: t(`documents.readers.${value}`),
    count: readers.loading || readers.error ? undefined : lists[value].length,
  }));

  return (
    <LoadedScreen read={read} title={t('documents.readers.title')}>
      {({ number }) => (
        <Screen
          title={t('documents.readers.title')}
          subtitle={[title, t('documents.version', { number })].filter(Boolean).join(' · ')}
          toolbar={
            <Toolbar
              tabs={<StatusTabs options={tabs} value={view} onChange={setView} />}
              search={<SearchField onSearch={setQ} />}
            >
              <DepartmentChip value={departmentId} onChange={setDepartmentId} />
            </Toolbar>
          }
          scroll={false}
          narrow
        >
          <RecordList
            list={{ ...readers, items: lists[view] }}
            header={
              readers.offline ? <Notice icon="offline" message={t('documents.readers.offline')} /> : undefined
            }
            isFiltered={Boolean(q || departmentId)}
            empty={{ icon: 'people', title: t(`documents.readers.empty.${view}`) }}
            renderItem={(reader) => <ReaderCard reader={reader} />}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}

function ReaderCard({ reader }: { reader: Reader }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const departments = useDepartments();
  const { displayName, role, departmentIds, acknowledgedAt } = reader;
  return (
    // Nothing in the list is a button, so without a stop here a keyboard could not scroll it.
    <Card role="article" tabIndex={0} style={styles.card}>
      <Row
        leading={<Avatar name={displayName} />}
        title={displayName}
        caption={[t(`common.roles.${role}`), ...departmentIds.map(departments.nameOf)].join(' · ')}
        status={
          acknowledgedAt ? { tone: 'good', icon: 'tick', label: format.instant(acknowledgedAt) } : undefined
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
