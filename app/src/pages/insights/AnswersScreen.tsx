import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList, Screen, StatusTabs } from '../../components';
import { useAppNavigation, useParams } from '../../navigation';
import { useAnswerRecords } from '../../services/insights';
import { AnswerCard } from './AnswerCard';
import { useFilterText } from './useFilterText';

/** The answers behind a question's or a clause's figure, newest first. */
export function AnswersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation<'InsightAnswers'>();
  const filter = { ...useParams<'InsightAnswers'>() };
  const answers = useAnswerRecords(filter);
  const options = [
    { value: true, label: t('insights.answers.failed') },
    { value: false, label: t('insights.answers.all') },
  ];
  return (
    <Screen
      title={t('insights.answers.title')}
      subtitle={useFilterText(filter)}
      narrow
      scroll={false}
      toolbar={
        <StatusTabs
          label={t('insights.answers.title')}
          options={options}
          value={filter.failed ?? false}
          onChange={(failed) => navigation.setParams({ failed })}
        />
      }
    >
      <RecordList
        list={answers}
        empty={{
          icon: 'checklist',
          title: t('insights.answers.empty'),
          hint: t('insights.answers.emptyHint'),
        }}
        renderItem={(answer) => <AnswerCard answer={answer} />}
      />
    </Screen>
  );
}
