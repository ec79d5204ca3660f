import { answeredIn, totalOf } from '@hqms/domain/audits';
import type { Department } from '@hqms/domain/people';
import type { GridCell } from '@hqms/domain/planning';
import type { Id } from '@hqms/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Pressable, Text, useFormat } from '../../../components';
import { colors, radius, scoreTone, tones, type Tone } from '../../../theme';

interface ProgrammeCellProps {
  department: Department;
  cell: GridCell;
  /** There is room for short words only, in small type. */
  isTight: boolean;
  mayPlan: boolean;
  onOpen: (departmentId: Id, cell: GridCell) => void;
}

interface Face {
  figure: string;
  word: string;
  tone: Tone;
}

const TONES = { late: 'bad', inProgress: 'progress', planned: 'neutral' } as const;

function useFace({ audits, state, total, score }: GridCell, isTight: boolean): Face | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [audit] = audits;
  if (state === 'empty' || !audit) return null;
  const word =
    audits.length > 1
      ? t(`planning.grid.several.${state}`, { count: total })
      : t(`planning.grid.states.${state}`);
  if (state === 'done') {
    return {
      figure: format.score(score),
      word: score === null ? t('planning.grid.states.unscored') : word,
      tone: scoreTone(score),
    };
  }

  const tone = TONES[state];
  if (audits.length > 1) {
    return {
      figure: isTight ? `×${audits.length}` : t('audits.total', { count: audits.length }),
      word,
      tone,
    };
  }
  if (state === 'inProgress')
    return { figure: `${answeredIn(audit.tally)}/${totalOf(audit.tally)}`, word, tone };
  const date = Number(audit.scheduledDate.slice(-2));
  return { figure: `${date} ${format.month(audit.scheduledDate)}`, word, tone };
}

export function ProgrammeCell({
  department,
  cell,
  isTight,
  mayPlan,
  onOpen,
}: ProgrammeCellProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const face = useFace(cell, isTight);
  if (!face && !mayPlan) return <View style={styles.cell} />;

  const content = face ? `${face.figure}, ${face.word}` : t('planning.grid.planHere');
  return (
    <Pressable
      aria-label={`${department.name}, ${format.monthAndYear(cell.month)}: ${content}`}
      onPress={() => onOpen(department.id, cell)}
      style={[styles.cell, face ? { backgroundColor: tones[face.tone].wash } : styles.vacant]}
    >
      {face ? (
        <>
          <Text variant={isTight ? 'label' : 'strong'} tone={face.tone} numberOfLines={1}>
            {face.figure}
          </Text>
          <Text
            variant="small"
            tone={face.tone}
            numberOfLines={1}
            style={[styles.word, isTight && styles.tight]}
          >
            {face.word}
          </Text>
        </>
      ) : (
        <Icon name="add" size={16} color={tones.neutral.fill} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.well,
  },
  vacant: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.hairline },
  word: { fontWeight: '400' },
  tight: { fontSize: 10.5 },
});
