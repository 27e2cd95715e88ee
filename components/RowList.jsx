import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../config/theme';
import { useStyles } from '../context/ThemeContext';
import Divider from './Divider';
import QueryState from './QueryState';

const getId = (item) => item.id;

/**
 * A virtualised list drawn as one card of rows, for a `Screen` with `isScrollable={false}`.
 * @param {object} [query] Supplies the loading and error states, and `items` and paging if it is
 *   a `usePagedLogQuery`.
 * @param {(item: any) => import('react').ReactNode} renderRow
 * @param {import('react').ReactNode} [header] Scrolls with the rows.
 * @param {import('react').ReactNode} [emptyState]
 */
export default function RowList({
  query,
  items = query.items,
  renderRow,
  getKey = getId,
  header,
  footer,
  emptyState,
}) {
  const styles = useStyles(createStyles);
  const emptyContent = query ? (
    <QueryState query={query}>{() => emptyState}</QueryState>
  ) : (
    emptyState
  );
  return (
    <FlashList
      data={query?.error ? [] : items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={<View>{emptyContent}</View>}
      onEndReached={query?.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { padding: spacing.lg },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    footer: { gap: spacing.md, paddingTop: spacing.md },
    row: { backgroundColor: colors.surface },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  });
