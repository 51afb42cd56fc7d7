import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { Pages } from '../platform/index.ts';
import { FailureBanner } from './Banner.tsx';
import { Grow, Row, Stack } from './layout.tsx';
import { FailedState, Skeleton } from './States.tsx';
import { makeStyles, SIZE, SPACE } from './theme.ts';

const SKELETON_ROWS = [0, 1, 2];

interface Props<T> {
  pages: Pages<T>;
  renderItem(item: T): ReactElement;
  /** Spans the screen, above the list's own column. */
  banner?: ReactNode;
  header?: ReactNode;
  empty: ReactNode;
  columns?: number;
  /** About the height of one item, for the skeletons. */
  itemHeight: number;
}

/** A virtualised list or grid that loads pages as it is scrolled, with its loading, empty and failed states. */
export function PagedList<T extends { id: string }>(props: Props<T>): ReactNode {
  const { pages, renderItem, banner, header, empty, columns = 1, itemHeight } = props;
  const styles = useStyles();
  const [isPulled, setPulled] = useState(false);
  const column = [styles.column, { maxWidth: columns > 1 ? SIZE.page : SIZE.column }];
  const cells = Array.from({ length: columns }, (_, index) => index);

  const rows: T[][] = [];
  for (let start = 0; start < (pages.items?.length ?? 0); start += columns) {
    rows.push(pages.items?.slice(start, start + columns) ?? []);
  }

  const gridRow = (key: number, renderCell: (cell: number) => ReactNode): ReactElement => (
    <Row key={key} gap="md" align="stretch" style={column}>
      {cells.map((cell) => (
        <Grow key={cell}>{renderCell(cell)}</Grow>
      ))}
    </Row>
  );
  const skeletonRow = (key: number): ReactElement => gridRow(key, () => <Skeleton height={itemHeight} />);

  const withoutRows = (): ReactNode => {
    if (pages.items) return empty;
    return pages.error ? <FailedState error={pages.error} onRetry={pages.refetch} /> : SKELETON_ROWS.map(skeletonRow);
  };

  return (
    <FlatList
      style={styles.list}
      contentContainerStyle={styles.content}
      data={rows}
      keyExtractor={([first]) => first?.id ?? ''}
      renderItem={({ item: row, index }) =>
        gridRow(
          index,
          (cell) =>
            row[cell] && (
              <View key={row[cell].id} style={styles.cell}>
                {renderItem(row[cell])}
              </View>
            ),
        )
      }
      ListHeaderComponent={
        <View>
          {banner}
          <Stack gap="md" style={column}>
            {header}
            {pages.items && <FailureBanner failure={pages.error} />}
          </Stack>
        </View>
      }
      ListEmptyComponent={<View>{withoutRows()}</View>}
      ListFooterComponent={pages.isLoadingMore ? skeletonRow(0) : undefined}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={1}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshing={isPulled}
      onRefresh={() => {
        setPulled(true);
        void pages.refetch().finally(() => setPulled(false));
      }}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  list: { flex: 1, backgroundColor: theme.ground },
  content: { paddingBottom: SPACE.xl },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  cell: { flexGrow: 1 },
}));
