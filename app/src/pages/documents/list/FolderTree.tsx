import { folderNames, isInFolder, subfolders, type FolderCount } from '@hqms/domain/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Pressable, Text } from '../../../components';
import { colors, radius, size, space } from '../../../theme';

const INDENT = 16;
const DEEPEST_INDENT = 6;

interface FolderTreeProps {
  counts: readonly FolderCount[];
  /** The root is ''. */
  open: string;
  onOpen: (folder: string) => void;
}

/** The way to the open folder, and the folders in it. Other branches fold away, so that its documents show. */
export function FolderTree({ counts, open, onOpen }: FolderTreeProps): ReactElement {
  const { t } = useTranslation();
  const unfolded = (parent: string): FolderCount[] =>
    parent === open
      ? subfolders(counts, parent)
      : subfolders(counts, parent).flatMap((one) =>
          isInFolder(open, one.folder) ? [one, ...unfolded(one.folder)] : [],
        );
  const root = { folder: '', count: counts.reduce((sum, { count }) => sum + count, 0) };

  return (
    <Card role="navigation" aria-label={t('documents.folders')} gap={0} style={styles.card}>
      {[root, ...unfolded('')].map(({ folder, count }) => {
        const names = folderNames(folder);
        const name = names.at(-1) ?? t('documents.allFolders');
        const isOpen = folder === open;
        const hasFolders = folder !== '' && counts.some((one) => one.folder.startsWith(`${folder}/`));
        const isUnfolded = isInFolder(open, folder);
        const tone = isOpen ? 'accent' : 'neutral';
        return (
          <Pressable
            key={folder}
            aria-label={t('documents.folderCount', { name, count })}
            aria-current={isOpen}
            aria-expanded={hasFolders ? isUnfolded : undefined}
            onPress={() => onOpen(folder)}
            style={[
              styles.folder,
              isOpen && styles.open,
              { paddingLeft: space.gap + Math.min(names.length, DEEPEST_INDENT) * INDENT },
            ]}
          >
            <Icon name="folder" tone={tone} filled />
            <Text variant="strong" tone={isOpen ? tone : undefined} numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            {hasFolders && <Icon name={isUnfolded ? 'down' : 'forward'} size={14} tone={tone} />}
            <Text variant="label" tone={tone} style={styles.count}>
              {count}
            </Text>
          </Pressable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  folder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingRight: space.gap,
    borderRadius: radius.field,
  },
  open: { backgroundColor: colors.accentWash },
  name: { flexShrink: 1 },
  count: { marginLeft: 'auto' },
});
