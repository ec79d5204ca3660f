import { isOverseer } from '@hqms/domain/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListDetail, RecordList, Screen, useShownRecord } from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { complaintResource } from '../../../services/complaints';
import { useActor, useList } from '../../../services/core';
import { ComplaintPanel } from '../detail/ComplaintPanel';
import { ComplaintCard } from './ComplaintCard';
import { ComplaintsToolbar, filterOf } from './ComplaintsToolbar';

export function ComplaintsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'Complaints'>();
  const choices = useParams<'Complaints'>() ?? {};
  const [q, setQ] = useState('');
  const filter = filterOf(choices);
  const list = useList(complaintResource, filter, { q });
  const shown = useShownRecord(list.topId, JSON.stringify([filter, q]), (id) =>
    navigation.navigate('Complaint', { id }),
  );

  const cards = (
    <RecordList
      list={list}
      isFiltered={Boolean(q || choices.severity || choices.departmentId || choices.assigneeId)}
      empty={{
        icon: 'complaint',
        title: t(`complaints.empty.${choices.view ?? 'open'}`),
        hint: t('complaints.empty.hint'),
      }}
      renderItem={(complaint) => (
        <ComplaintCard
          complaint={complaint}
          selected={complaint.id === shown.id}
          onPress={() => shown.show(complaint.id)}
        />
      )}
    />
  );

  return (
    <Screen
      title={t('common.tabs.Complaints')}
      subtitle={t(isOverseer(useActor()) ? 'complaints.subtitle' : 'complaints.ownSubtitle')}
      mainAction={{
        label: t('complaints.new'),
        icon: 'add',
        onPress: () => navigation.navigate('ComplaintEditor'),
      }}
      toolbar={
        <ComplaintsToolbar
          {...{ choices, q }}
          onChange={(changes) => navigation.setParams(changes)}
          onSearch={setQ}
        />
      }
      scroll={false}
    >
      {shown.id ? <ListDetail list={cards} detail={<ComplaintPanel id={shown.id} />} /> : cards}
    </Screen>
  );
}
