import type { Result } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type PillProps } from '../../../components';

const LOOKS: Record<Result, Omit<PillProps, 'label'>> = {
  pending: { tone: 'neutral', icon: 'clock' },
  compliant: { tone: 'good', icon: 'tick' },
  nonCompliant: { tone: 'bad', icon: 'cross' },
  na: { tone: 'neutral', icon: 'minus' },
};

export function ResultPill({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`round.results.${result}`)} {...LOOKS[result]} />;
}
