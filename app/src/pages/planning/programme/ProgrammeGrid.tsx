import { monthOf } from '@hqms/domain/calendar';
import type { GridCell, GridRow } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useBottomClearance, useFormat } from '../../../components';
import { useToday } from '../../../services/core';
import { colors, radius, space, useLayout } from '../../../theme';
import { ProgrammeCell } from './ProgrammeCell';

interface ProgrammeGridProps {
  rows: GridRow[];
  months: string[];
  mayPlan: boolean;
  onOpen: (departmentId: Id, cell: GridCell) => void;
}

const NAME_WIDTH = { phone: 96, tight: 116, wide: 170 };
/** Under this width a cell needs smaller type. */
const ROOMY_CELL = 70;

const keyOf = (row: GridRow): string => row.department.id;

/** Departments by months. The months stay in view while the rows scroll. */
export function ProgrammeGrid({ rows, months, mayPlan, onOpen }: ProgrammeGridProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const paddingBottom = useBottomClearance();
  const { width, gutter, isPhone } = useLayout();
  const isTight = !isPhone && (width - 2 * gutter - NAME_WIDTH.wide) / months.length < ROOMY_CELL;
  const name = { width: NAME_WIDTH[isPhone ? 'phone' : isTight ? 'tight' : 'wide'] };
  const line = [styles.line, (isPhone || months.length > 6) && styles.close];

  const renderRow = ({ item: { department, cells, isUncovered } }: { item: GridRow }): ReactElement => (
    <View style={line}>
      <View style={name}>
        <Text variant={isPhone || isTight ? 'label' : 'strong'} color={colors.text} numberOfLines={2}>
          {department.name}
        </Text>
        {isUncovered && (
          <Text variant="small" tone="warning">
            {t('planning.grid.nothingPlanned')}
          </Text>
        )}
      </View>
      {cells.map((cell, column) => (
        <ProgrammeCell
          key={column}
          {...{ department, cell, isTight, onOpen }}
          mayPlan={mayPlan && department.active && cell.month >= thisMonth}
        />
      ))}
    </View>
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[line, styles.head]}>
        <View style={name} />
        {months.map((month, column) => (
          <View key={month} style={styles.month}>
            <Text variant="section" tone={month === thisMonth ? 'accent' : undefined} centred>
              {format.month(month)}
            </Text>
            <Text variant="small" centred style={styles.year}>
              {column === 0 || month.endsWith('-01') ? month.slice(0, 4) : ' '}
            </Text>
          </View>
        ))}
      </View>
      <FlashList
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        ListFooterComponent={<View style={styles.foot} />}
        contentContainerStyle={{ paddingBottom }}
        // A browser's scroll bar would push the rows out of line with the months.
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
  },
  close: { gap: space.xs, paddingHorizontal: space.gap, paddingVertical: 2 },
  head: { paddingTop: space.gap, borderTopLeftRadius: radius.panel, borderTopRightRadius: radius.panel },
  month: { flex: 1 },
  year: { fontWeight: '400' },
  foot: {
    height: radius.panel,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    backgroundColor: colors.card,
  },
});
