import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, shadows, space, useLayout } from '../../theme';
import { OnCardContext } from '../base/Card';
import { Text } from '../base/Text';
import { InDockContext, StretchContext } from './buttonContexts';

interface DockProps {
  note?: ReactNode;
  children: ReactNode;
}

/** The floating bar that holds a screen's main buttons. */
export function Dock({ note, children }: DockProps): ReactElement {
  const { isPhone } = useLayout();
  return (
    <View style={[styles.dock, !isPhone && styles.roomy, !isPhone && !note && styles.snug]}>
      {note ? (
        <Text
          variant={isPhone ? 'label' : 'strong'}
          centred={isPhone}
          aria-live="polite"
          style={isPhone ? styles.noteAbove : styles.noteBeside}
        >
          {note}
        </Text>
      ) : null}
      <View style={styles.buttons}>
        <OnCardContext value>
          <InDockContext value>
            <StretchContext value={isPhone}>{children}</StretchContext>
          </InDockContext>
        </OnCardContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: 32,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  roomy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  snug: { alignSelf: 'flex-end', maxWidth: '100%' },
  noteAbove: { paddingHorizontal: space.card, paddingVertical: 2 },
  noteBeside: { flex: 1, minWidth: 120, paddingHorizontal: 14 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
});
