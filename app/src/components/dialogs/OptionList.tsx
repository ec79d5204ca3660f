import { matchesSearch } from '@hqms/domain/records';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { Pressable } from '../base/Pressable';
import { RowText } from '../base/Text';
import { CheckMark } from '../controls/CheckMark';
import type { Option } from '../controls/option';
import { SearchField } from '../controls/SearchField';

interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  role: 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

const SEARCHED_FROM = 8;

export function OptionList<Value>({
  label,
  options,
  role,
  isChosen,
  onPress,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= SEARCHED_FROM;
  const found = useMemo(
    () => options.filter((option) => matchesSearch([option.label, option.caption ?? ''], query)),
    [options, query],
  );
  return (
    <>
      {isSearchable && <SearchField onSearch={setQuery} pauseMs={0} />}
      <FlatList
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={label}
        data={found}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        // A fixed height, so that the search field stays put while the list shrinks.
        style={[styles.list, isSearchable && styles.tall]}
        ListEmptyComponent={
          <RowText tone="neutral" centred style={styles.empty}>
            {t(query ? 'common.states.noMatches' : 'common.form.nothingToChoose')}
          </RowText>
        }
        renderItem={({ item }) => {
          const chosen = isChosen(item.value);
          return (
            <Pressable
              role={role}
              aria-checked={chosen}
              onPress={() => onPress(item.value)}
              style={[styles.option, chosen && styles.chosen]}
            >
              <View style={styles.words}>
                <RowText variant={chosen ? 'strong' : 'body'}>{item.label}</RowText>
                {item.caption ? (
                  <RowText variant="caption" numberOfLines={3}>
                    {item.caption}
                  </RowText>
                ) : null}
              </View>
              <CheckMark checked={chosen} round={role === 'radio'} />
            </Pressable>
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1, marginHorizontal: -space.sm },
  tall: { height: 420 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.control,
    marginBottom: 2,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.accentWash },
  words: { flex: 1 },
  empty: { padding: space.gutter },
});
