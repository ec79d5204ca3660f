import { mayEditPrograms, mayMonitorTraining } from '@hqms/domain/training';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListDetail, RecordList, Screen, useShownRecord } from '../../../components';
import { useAppNavigation, useParams } from '../../../navigation';
import { useActor, useAll, useList } from '../../../services/core';
import { assignmentResource, programResource } from '../../../services/training';
import { AssignDialog } from '../AssignDialog';
import { AssignmentCard } from './AssignmentCard';
import { AssignmentPanel } from './AssignmentPanel';
import { AssignmentsToolbar, filterOf, viewOf } from './AssignmentsToolbar';

export function AssignmentsSection({ switcher }: { switcher?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'Training'>();
  const choices = useParams<'Training'>() ?? {};
  const actor = useActor();
  const monitors = mayMonitorTraining(actor);
  const [isAssigning, setAssigning] = useState(false);
  const { items: programs, loading } = useAll(programResource, {});
  const filter = filterOf(choices);
  const list = useList(assignmentResource, filter);
  const shown = useShownRecord(list.topId, JSON.stringify(filter), (id) =>
    navigation.navigate('TrainingAssignment', { id }),
  );
  const needsProgram = mayEditPrograms(actor) && programs.length === 0 && !loading;
  const hint = monitors ? 'training.empty.monitorHint' : 'training.empty.ownHint';

  const cards = (
    <RecordList
      list={list}
      isFiltered={Boolean(choices.programId ?? choices.departmentId ?? choices.userId)}
      empty={{
        icon: 'training',
        title: t(`training.empty.${viewOf(choices)}`),
        hint: t(needsProgram ? 'training.empty.programsHint' : hint),
      }}
      renderItem={(assignment) => (
        <AssignmentCard
          assignment={assignment}
          selected={assignment.id === shown.id}
          onPress={() => shown.show(assignment.id)}
        />
      )}
    />
  );
  const mainAction = needsProgram
    ? { label: t('training.newProgram'), onPress: () => navigation.navigate('TrainingProgramEditor') }
    : { label: t('training.assign'), onPress: () => setAssigning(true) };

  return (
    <Screen
      title={t('common.tabs.Training')}
      subtitle={t(monitors ? 'training.subtitles.assignments' : 'training.subtitles.own')}
      actions={switcher}
      mainAction={monitors && { ...mainAction, icon: 'add' }}
      toolbar={
        <AssignmentsToolbar
          {...{ choices, programs }}
          onChange={(changes) => navigation.setParams(changes)}
        />
      }
      scroll={false}
    >
      {shown.id ? <ListDetail list={cards} detail={<AssignmentPanel id={shown.id} />} /> : cards}
      {isAssigning && <AssignDialog programId={choices.programId} onClose={() => setAssigning(false)} />}
    </Screen>
  );
}
