import type { ActionDetail } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ParkedNotice, Stack } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { space } from '../../../theme';
import { EvidenceCard } from './EvidenceCard';
import { FindingCard } from './FindingCard';
import { SummaryCard } from './SummaryCard';
import { TimelineCard } from './TimelineCard';

interface ActionCardsProps {
  action: ActionDetail;
  inColumns?: boolean;
  onWithdrawn: () => void;
}

/** An action in any state, with whatever this user can do to it next. */
export function ActionCards({ action, inColumns, onWithdrawn }: ActionCardsProps): ReactElement {
  const navigation = useAppNavigation();
  const summary = <SummaryCard action={action} onWithdrawn={onWithdrawn} />;
  const evidence = <EvidenceCard action={action} />;
  const finding = action.finding && <FindingCard action={action} finding={action.finding} />;
  const timeline = <TimelineCard action={action} />;
  return (
    <>
      <ParkedNotice id={action.id} onEdit={() => navigation.navigate('ActionEditor', { id: action.id })} />
      {inColumns ? (
        <View style={styles.columns}>
          <Stack fill>
            {summary}
            {finding}
          </Stack>
          <Stack fill>
            {evidence}
            {timeline}
          </Stack>
        </View>
      ) : (
        <Stack>
          {summary}
          {evidence}
          {finding}
          {timeline}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', gap: space.gap } });
