import { SEVERITIES, type Severity } from '@hqms/domain/complaints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FigureCard, Inline, Pill, Pressable } from '../../components';
import { useAppNavigation } from '../../navigation';
import { complaintResource } from '../../services/complaints';
import { useFigure } from '../../services/dashboard';
import { size, space } from '../../theme';
import { SEVERITY_TONES } from './useComplaintLook';

const WORST_FIRST = [...SEVERITIES].reverse();

function SeverityCount({ severity }: { severity: Severity }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useFigure(
    complaintResource,
    { open: true, severity },
    (figures) => figures.openComplaints[severity],
  );
  if (!count) return null;
  return (
    <Pressable onPress={() => navigation.navigate('Complaints', { severity })} style={styles.target}>
      <Pill tone={SEVERITY_TONES[severity]} label={t(`complaints.counts.${severity}`, { count })} />
    </Pressable>
  );
}

/** The Dashboard's figure. Each count opens the list that it counts. */
export function OpenComplaints(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useFigure(complaintResource, { open: true }, ({ openComplaints }) =>
    SEVERITIES.reduce((sum, severity) => sum + openComplaints[severity], 0),
  );
  return (
    <FigureCard
      icon="complaint"
      tone={count === undefined ? 'neutral' : count > 0 ? 'warning' : 'good'}
      figure={count ?? '–'}
      label={t('complaints.openFigure')}
      caption={count === 0 ? t('complaints.noneWaiting') : undefined}
      onPress={() => navigation.navigate('Complaints')}
    >
      {count ? (
        <Inline wrap gap={0} style={styles.counts}>
          {WORST_FIRST.map((severity) => (
            <SeverityCount key={severity} severity={severity} />
          ))}
        </Inline>
      ) : null}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  // The targets are taller than their pills.
  counts: { marginTop: -space.xs, marginBottom: -10 },
  target: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
