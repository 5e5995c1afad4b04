import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { SPACING } from '../../themes/metrics';

interface ListBodyProps<Item> extends FlatListProps<Item> {
  /** Above `header`. Hidden while the keyboard is up, to leave room for search results. */
  summary?: ReactNode;
  header?: ReactNode;
}

/** The virtualized, scrolling body of a screen. */
export function ListBody<Item>({
  summary,
  header,
  ...listProps
}: ListBodyProps<Item>) {
  const navigation = useNavigation();
  const list = useRef<FlatList<Item>>(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  // Without the summary, the search field is at the top of the list.
  useEffect(() => {
    if (isKeyboardVisible && navigation.isFocused()) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isKeyboardVisible, navigation]);

  return (
    <FlatList
      ref={list}
      // Android would detach a search field that the keyboard covers, which blurs it.
      removeClippedSubviews={false}
      // A summary takes the upper half of the screen.
      initialNumToRender={summary ? 5 : 8}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isKeyboardVisible && summary}
          {header}
        </View>
      }
      ItemSeparatorComponent={ROW_GAP}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  header: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  gap: { height: SPACING.sm },
});

// One element for all rows, which React skips when a row renders again.
const ROW_GAP = <View style={styles.gap} />;
