import { mayMonitorTraining } from '@hqms/domain/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '../../components';
import { useAppNavigation, useParams } from '../../navigation';
import { useActor } from '../../services/core';
import { AssignmentsSection } from './assignments/AssignmentsSection';
import { ProgramsSection } from './programs/ProgramsSection';

const SECTIONS = ['assignments', 'programs'] as const;

export function TrainingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'Training'>();
  const section = useParams<'Training'>()?.section === 'programs' ? 'programs' : 'assignments';
  if (!mayMonitorTraining(useActor())) return <AssignmentsSection />;

  const Section = section === 'programs' ? ProgramsSection : AssignmentsSection;
  const switcher = (
    <Segmented<(typeof SECTIONS)[number]>
      label={t('common.tabs.Training')}
      options={SECTIONS.map((value) => ({ value, label: t(`training.sections.${value}`) }))}
      value={section}
      onChange={(next) => navigation.setParams({ section: next })}
    />
  );
  return <Section switcher={switcher} />;
}
