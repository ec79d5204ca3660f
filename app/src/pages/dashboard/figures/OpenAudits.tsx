import type { AuditFilter } from '@hqms/domain/audits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureCard } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { auditResource, useAuditCount } from '../../../services/audits';
import { useFigure } from '../../../services/dashboard';

const filter: AuditFilter = { open: true };

export function OpenAudits(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useFigure(auditResource, filter, (figures) => figures.openAudits);
  const late = useAuditCount({ late: true });
  const caption = late
    ? t('dashboard.figures.lateAudits', { count: late })
    : t('dashboard.figures.nothingLate');
  return (
    <FigureCard
      icon="audit"
      tone="accent"
      figure={count ?? '–'}
      label={t('dashboard.figures.openAudits')}
      caption={late === undefined ? ' ' : caption}
      onPress={() => navigation.navigate('AuditList', { filter })}
    />
  );
}
