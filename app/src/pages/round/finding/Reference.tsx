import type { AuditItem } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';

/** The guidance, and the clause's own words where the question does not already use them. */
export function Reference({ item }: { item: AuditItem }): ReactElement {
  const { t } = useTranslation();
  const passages = [
    { label: t('round.item.guidance'), text: item.guidance },
    { label: t('round.item.clause'), text: item.clauseText === item.question ? null : item.clauseText },
  ];
  return (
    <>
      {passages.map(({ label, text }) =>
        text ? (
          <Text key={label} variant="caption" selectable>
            <Text variant="label">{label}: </Text>
            {text}
          </Text>
        ) : null,
      )}
    </>
  );
}
