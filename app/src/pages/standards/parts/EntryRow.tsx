import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, SectionLabel, Stack, Text } from '../../../components';
import { colors, radius, size, space } from '../../../theme';
import type { Entry } from './entries';

interface EntryRowProps {
  entry: Entry;
  /** Shown above the row, where a section begins. */
  heading: string | null;
  onPress?: () => void;
  /** Buttons beside the text. */
  children?: ReactNode;
}

export function EntryRow({ entry, heading, onPress, children }: EntryRowProps): ReactElement {
  const words = (
    <>
      <Text variant="label" style={styles.number}>
        {entry.index + 1}
      </Text>
      <EntryText text={entry.text} note={entry.note} reference={entry.ref} lines={onPress && 4} />
    </>
  );
  return (
    <View>
      {heading !== null && <SectionLabel style={styles.heading}>{heading}</SectionLabel>}
      <View style={styles.row}>
        {onPress ? (
          <Pressable onPress={onPress} style={styles.words}>
            {words}
          </Pressable>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        {children}
      </View>
    </View>
  );
}

type EntryTextProps = Pick<Entry, 'text' | 'note'> & { reference: string | null; lines?: number };

export function EntryText({ text, note, reference, lines }: EntryTextProps): ReactElement {
  return (
    <Stack fill gap={2}>
      {reference !== null && (
        <Text variant="small" tone="accent" numberOfLines={lines}>
          {reference}
        </Text>
      )}
      <Text numberOfLines={lines}>{text}</Text>
      {note !== null && (
        <Text variant="caption" numberOfLines={lines}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.gap, paddingBottom: space.sm, paddingHorizontal: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.sm,
    paddingRight: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.touch,
    padding: space.gap,
  },
  number: { minWidth: 24, textAlign: 'center' },
});
