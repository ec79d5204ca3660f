import { mayEditPrograms } from '@hqms/domain/training';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListDetail,
  RecordCard,
  RecordList,
  RecordMark,
  Screen,
  SearchField,
  Toolbar,
  useShownRecord,
} from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useActor, useList } from '../../../services/core';
import { programResource } from '../../../services/training';
import { ProgramPanel } from './ProgramPanel';

export function ProgramsSection({ switcher }: { switcher?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const edits = mayEditPrograms(useActor());
  const [q, setQ] = useState('');
  const list = useList(programResource, {}, { q });
  const shown = useShownRecord(list.topId, q, (id) => navigation.navigate('TrainingProgram', { id }));

  const cards = (
    <RecordList
      list={list}
      isFiltered={Boolean(q)}
      empty={{
        icon: 'training',
        title: t('training.empty.programs'),
        hint: t(edits ? 'training.empty.programsHint' : 'training.empty.askQuality'),
      }}
      renderItem={({ id, title, questions }) => (
        <RecordCard
          icon="training"
          tone="accent"
          title={title}
          caption={t('training.questionCount', { count: questions.length })}
          trailing={<RecordMark id={id} />}
          selected={id === shown.id}
          onPress={() => shown.show(id)}
        />
      )}
    />
  );

  return (
    <Screen
      title={t('common.tabs.Training')}
      subtitle={t('training.subtitles.programs')}
      actions={switcher}
      mainAction={
        edits && {
          label: t('training.newProgram'),
          icon: 'add',
          onPress: () => navigation.navigate('TrainingProgramEditor'),
        }
      }
      toolbar={<Toolbar search={<SearchField onSearch={setQ} />} />}
      scroll={false}
    >
      {shown.id ? <ListDetail list={cards} detail={<ProgramPanel id={shown.id} />} /> : cards}
    </Screen>
  );
}
