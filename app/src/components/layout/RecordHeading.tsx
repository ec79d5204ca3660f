import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Pill, type PillProps } from '../base/Pill';
import { Inline, Stack } from '../base/Stack';
import { Text } from '../base/Text';
import { RecordMark } from '../sync/RecordMark';

interface RecordHeadingProps {
  id: Id;
  /** Left out where the screen's own title names the record. */
  title?: string;
  caption: string;
  pills: readonly PillProps[];
}

/** The top of a record's first card. */
export function RecordHeading({ id, title, caption, pills }: RecordHeadingProps): ReactElement {
  return (
    <Inline wrap>
      <Stack gap={2} style={styles.words}>
        {title !== undefined && (
          <Text variant="heading" role="heading" aria-level={2} selectable>
            {title}
          </Text>
        )}
        <Text variant="caption">{caption}</Text>
      </Stack>
      <Inline wrap gap={space.xs} style={styles.pills}>
        <RecordMark id={id} />
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minWidth: 0 },
  pills: { flexShrink: 1 },
});
