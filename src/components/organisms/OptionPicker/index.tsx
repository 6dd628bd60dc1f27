import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  EmptyState,
  RadioRow,
  SearchField,
  useListRowStyles,
  type Option,
} from '@/components/molecules';
import { joinDetails, matchesSearch } from '@/utils';

import { BottomSheet } from '../BottomSheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

type ListProps<TValue extends string> = {
  onSelect: (value: TValue) => void;
  options: readonly Option<TValue>[];
  value?: null | TValue;
};

type Props<TValue extends string> = ListProps<TValue> & {
  onClose: () => void;
  title: string;
  visible: boolean;
};

/** A sheet that selects one option and closes. A long list gets a search field. */
export function OptionPicker<TValue extends string>({
  onClose,
  onSelect,
  options,
  title,
  value,
  visible,
}: Props<TValue>): ReactElement {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectOption(nextValue: TValue): void {
    onClose();
    onSelect(nextValue);
  }

  return (
    <BottomSheet
      layout={isSearchable ? 'list' : 'content'}
      onClose={onClose}
      title={title}
      visible={visible}
    >
      {isSearchable ? (
        <SearchableOptions
          onSelect={selectOption}
          options={options}
          value={value}
        />
      ) : (
        <View>
          {options.map((option, index) => (
            <OptionRow
              index={index}
              key={option.value}
              onSelect={selectOption}
              option={option}
              value={value}
            />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}

function SearchableOptions<TValue extends string>({
  onSelect,
  options,
  value,
}: ListProps<TValue>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ description, label }) =>
    matchesSearch(joinDetails(label, description), searchText),
  );
  const selectedFirst = [
    ...matches.filter((option) => option.value === value),
    ...matches.filter((option) => option.value !== value),
  ];

  return (
    <>
      <SearchField
        label="Search"
        onChangeText={setSearchText}
        value={searchText}
      />
      <FlashList
        data={selectedFirst}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => option.value}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            message="Check the spelling, or try fewer letters."
            title="No matches"
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ index, item }) => (
          <OptionRow
            index={index}
            onSelect={onSelect}
            option={item}
            value={value}
          />
        )}
      />
    </>
  );
}

function OptionRow<TValue extends string>({
  index,
  onSelect,
  option,
  value,
}: Omit<ListProps<TValue>, 'options'> & {
  index: number;
  option: Option<TValue>;
}): ReactElement {
  const styles = useListRowStyles();

  return (
    <View style={[styles.row, index > 0 && styles.divided]}>
      <RadioRow
        checked={option.value === value}
        onPress={() => onSelect(option.value)}
        subtitle={option.description}
        title={option.label}
      />
    </View>
  );
}
