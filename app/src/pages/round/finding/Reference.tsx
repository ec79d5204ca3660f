import type { AuditItem } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';

/** Guidance this short is read in full under the question, even on a phone. */
const SHORT_GUIDANCE = 60;

/** Whatever of the guidance and the clause's own words the row does not already show. */
export function Reference({ item }: { item: AuditItem }): ReactElement {
  const { t } = useTranslation();
  const passages = [
    { label: t('round.item.guidance'), text: (item.guidance?.length ?? 0) > SHORT_GUIDANCE && item.guidance },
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
