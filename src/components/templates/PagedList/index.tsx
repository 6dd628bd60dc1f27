import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, radius, spacing, useTheme } from '@/assets/theme';
import { Button } from '@/components/atoms';
import { SectionHeader, useListRowStyles } from '@/components/molecules';
import {
  QueryPlaceholder,
  StaleDataBanner,
  type QueryState,
} from '@/components/organisms';

import { ContentInsetContext } from '../ScreenFrame';
import { useRefreshControl } from '../ScreenFrame/useRefreshControl';
import {
  buildListEntries,
  type ListEntry,
  type ListStructure,
} from './buildListEntries';

type PagingState = {
  fetchNextPage?: () => Promise<unknown>;
  hasNextPage?: boolean;
};

type EntryProps<TItem> = {
  /** `rows`: the list draws the cards and dividers around items. `cards`: each item draws its own card. */
  layout?: 'cards' | 'rows';
  /** The top of each card in the `rows` layout. It receives the card's first item. */
  renderGroupHeader?: (item: TItem) => ReactNode;
  renderItem: (item: TItem) => ReactNode;
  /** Replaces the default header of a section. It receives the section's first item. */
  renderSectionHeader?: (item: TItem) => ReactNode;
};

type Props<TItem> = EntryProps<TItem> &
  ListStructure<TItem> & {
    empty: null | ReactElement;
    errorMessage?: string;
    /** Scrolls with the items, as does `header`. */
    footer?: ReactNode;
    header?: ReactNode;
    items: readonly TItem[] | undefined;
    keyExtractor: (item: TItem) => string;
    /** Defaults to `query.refetch`. */
    onRefresh?: () => Promise<unknown>;
    /** A query, or an infinite query whose next page loads near the end of the list. */
    query: PagingState & QueryState<unknown>;
    skeleton: ReactElement;
  };

/** A virtualized list with every state of its query. Put it in a screen with `scroll={false}`. */
export function PagedList<TItem>({
  empty,
  errorMessage,
  footer,
  getGroupKey,
  getSectionTitle,
  header,
  items = [],
  keyExtractor,
  onRefresh,
  query,
  skeleton,
  ...entryProps
}: Props<TItem>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentInset = use(ContentInsetContext);
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);

  function loadNextPage(): void {
    // During a refetch, fetchNextPage would cancel it and leave the loaded pages stale.
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.xs + contentInset },
      ]}
      data={buildListEntries(items, { getGroupKey, getSectionTitle })}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ item }) => keyExtractor(item)}
      ListEmptyComponent={
        query.data === undefined ? (
          <QueryPlaceholder
            errorMessage={errorMessage}
            query={query}
            skeleton={skeleton}
          />
        ) : (
          empty
        )
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.hasNextPage &&
            (query.isFetching ? (
              <ActivityIndicator
                aria-label="Loading more"
                color={colors.accent}
              />
            ) : (
              <Button label="Show more" onPress={loadNextPage} variant="link" />
            ))}
          {footer}
        </View>
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <StaleDataBanner query={query} />
          {header}
          <View />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      renderItem={({ item }) => <EntryView {...entryProps} entry={item} />}
    />
  );
}

function EntryView<TItem>({
  entry,
  layout = 'rows',
  renderGroupHeader,
  renderItem,
  renderSectionHeader,
}: EntryProps<TItem> & { entry: ListEntry<TItem> }): ReactElement {
  const styles = useStyles();
  const rowStyles = useListRowStyles();
  const { endsGroup, item, sectionTitle, startsGroup } = entry;
  const groupHeader = startsGroup ? renderGroupHeader?.(item) : null;

  return (
    <View style={(endsGroup || layout === 'cards') && styles.spaced}>
      {sectionTitle ? (
        <View style={styles.spaced}>
          {renderSectionHeader?.(item) ?? (
            <SectionHeader title={sectionTitle} variant="overline" />
          )}
        </View>
      ) : null}
      {layout === 'cards' ? (
        renderItem(item)
      ) : (
        <View
          style={[
            styles.slice,
            startsGroup && styles.firstSlice,
            endsGroup && styles.lastSlice,
          ]}
        >
          {groupHeader ? (
            <View style={rowStyles.row}>{groupHeader}</View>
          ) : null}
          <View
            style={[
              rowStyles.row,
              (!startsGroup || Boolean(groupHeader)) && rowStyles.divided,
            ]}
          >
            {renderItem(item)}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  firstSlice: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
    paddingTop: spacing.xs,
  },
  footer: { gap: spacing.md, paddingBottom: spacing.sm },
  // The header ends with an empty view, so that this gap also follows its last child, if it has one.
  header: { gap: spacing.md },
  lastSlice: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 1,
    paddingBottom: spacing.xs,
  },
  slice: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: spacing.lg,
  },
  spaced: { paddingBottom: spacing.md },
}));
