import { useDeferredValue, useState, type ReactNode } from 'react';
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
}

const MOST_SHOWN = 40;

/** One choice out of a long list: a field that opens a sheet with a search box. */
export function SearchPicker<T>({
  search,
  describe,
  value,
  onChange,
  searchPlaceholder,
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
          {...{ search, describe, value, onChange, searchPlaceholder }}
          title={box.label}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The picker's sheet, for opening from a control of your own. It shows while it is mounted. */
function SearchSheet<T>({
  search,
  describe,
  value,
  onChange,
  searchPlaceholder,
  title,
  onClose,
}: Search<T> & { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = search(useDeferredValue(query));
  const chosenKey = value == null ? undefined : describe(value).key;

  function choose(item: T | undefined): void {
    if (item === undefined) return;
    onChange(item);
    onClose();
  }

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
      <View>
        {matches.slice(0, MOST_SHOWN).map((item) => {
          const { key, ...words } = describe(item);
          return (
            <ItemRow
              key={key}
              {...words}
              aria-current={key === chosenKey}
              trailing={key === chosenKey && <Icon name="check" size={24} color="accent" />}
              onPress={() => choose(item)}
            />
          );
        })}
      </View>
      <Text preset="detail" color="muted" center aria-live="polite">
        {matches.length === 0 && query !== '' && t('common.noMatches')}
        {matches.length > MOST_SHOWN && t('common.moreMatches')}
      </Text>
    </Sheet>
  );
}
