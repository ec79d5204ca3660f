import type { CorrectiveAction } from '@hqms/domain/actions';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Pill, RecordCard, RecordMark, Text } from '../../../components';
import { useActionLook } from '../useActionLook';

interface ActionCardProps {
  action: CorrectiveAction;
  selected: boolean;
  onPress: () => void;
}

export function ActionCard({ action, ...card }: ActionCardProps): ReactElement {
  const { status, ...look } = useActionLook(action);
  return (
    <RecordCard {...card} {...look} icon="action" title={action.description}>
      <Inline>
        <Text variant="caption" numberOfLines={1} style={styles.source}>
          {action.sourceLabel}
        </Text>
        <RecordMark id={action.id} />
        <Pill {...status} />
      </Inline>
    </RecordCard>
  );
}

const styles = StyleSheet.create({ source: { flex: 1 } });
