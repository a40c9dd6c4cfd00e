import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { ItemRow } from './item-row';
import { SelectBox, type SelectBoxProps } from './select-box';
import { Sheet } from './sheet';
import { Text } from './text';
import { TextField } from './text-field';

export interface PickerOption {
  key: string;
  title: string;
  subtitle?: string;
}

interface Search<T> {
  /** The matches for what was typed, best first. It is also called with an empty text. */
  search: (query: string) => readonly T[];
  describe: (item: T) => PickerOption;
  value: T | null | undefined;
  onChange: (item: T) => void;
  searchPlaceholder?: string;
  /** Shown under the matches. */
  children?: ReactNode;
}

const MOST_SHOWN = 40;

/** One choice out of a long list: a field that opens a sheet with a search box. */
export function SearchPicker<T>({
  search,
  describe,
  value,
  onChange,
  searchPlaceholder,
  children,
  ...box
}: Search<T> & SelectBoxProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        valueText={value == null ? undefined : describe(value).title}
        {...box}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SearchSheet
          {...{ search, describe, value, onChange, searchPlaceholder, children }}
          title={box.label}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function SearchSheet<T>({
  search,
  describe,
  value,
  onChange,
  searchPlaceholder,
  children,
  title,
  onClose,
}: Search<T> & { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const choose = useCallback(
    (item: T | undefined) => {
      if (item === undefined) return;
      onChange(item);
      onClose();
    },
    [onChange, onClose],
  );
  // The sheet and each typed letter are drawn first, and the matches when there is time.
  const searched = useDeferredValue<string | null>(query, null);
  const matches = useMemo(
    () =>
      searched !== null && (
        <Matches {...{ search, describe, value }} query={searched} onChange={choose} />
      ),
    [search, describe, value, searched, choose],
  );

  return (
    <Sheet
      open
      tall
      title={title}
      onClose={onClose}
      header={
        <TextField
          label={t('common.search')}
          hideLabel
          icon="search"
          placeholder={searchPlaceholder ?? t('common.search')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => query.trim() && choose(search(query)[0])}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          autoComplete="off"
        />
      }
    >
      {matches}
      {children}
    </Sheet>
  );
}

function Matches<T>({
  search,
  describe,
  value,
  onChange,
  query,
}: Search<T> & { query: string }): ReactNode {
  const { t } = useTranslation();
  const matches = search(query);
  const chosenKey = value == null ? undefined : describe(value).key;
  return (
    <>
      <View>
        {matches.slice(0, MOST_SHOWN).map((item, place) => {
          const { key, ...words } = describe(item);
          return (
            <ItemRow
              // Changing a row's words costs far less than mounting another.
              key={place}
              {...words}
              aria-current={key === chosenKey}
              trailing={key === chosenKey && <Icon name="check" size={24} color="accent" />}
              onPress={() => onChange(item)}
            />
          );
        })}
      </View>
      <Text preset="detail" color="muted" center aria-live="polite">
        {matches.length === 0 && query !== '' && t('common.noMatches')}
        {matches.length > MOST_SHOWN && t('common.moreMatches')}
      </Text>
    </>
  );
}
