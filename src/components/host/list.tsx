import { useDeferredValue } from 'react';
import { FlatList } from 'react-native';

import { FIRST_ROWS, type ListProps } from './host-props';

export function List<Item>(props: ListProps<Item>) {
  const { items, keyOf, renderRow, view, header, empty, contentStyle, onEndReached } = props;
  const isSettled = useDeferredValue(view) === view;
  return (
    <FlatList
      data={isSettled ? items : items.slice(0, FIRST_ROWS)}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      initialNumToRender={FIRST_ROWS}
      windowSize={5}
      maxToRenderPerBatch={5}
      onEndReached={isSettled ? onEndReached : undefined}
      ListEmptyComponent={empty}
      ListHeaderComponent={header}
    />
  );
}
