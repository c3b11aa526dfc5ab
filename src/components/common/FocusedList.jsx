import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';

// About one row beyond each edge. Every further row delays the first frame of the list.
const DRAW_DISTANCE = 100;

function MountedList({ getInitialIndex, onIndexChange, ...listProps }) {
  const listRef = useRef(null);
  const [initialIndex] = useState(getInitialIndex);

  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      // Index 0 would scroll past the list's header.
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      // The default would keep a newly added first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={() => listRef.current && onIndexChange(listRef.current.getFirstVisibleIndex())}
      ref={listRef}
      {...listProps}
    />
  );
}

/**
 * A newest-first FlashList that is mounted only while its screen is focused. A covered list would
 * re-render on every save, and mounts all of its rows if they measure as zero height.
 */
export function FocusedList(listProps) {
  const positionRef = useRef({ index: 0, itemCount: 0 });
  const itemCount = listProps.data.length;

  function getInitialIndex() {
    const hasNewItems = itemCount > positionRef.current.itemCount;
    return hasNewItems ? 0 : Math.min(positionRef.current.index, itemCount - 1);
  }

  function savePosition(index) {
    positionRef.current = { index, itemCount };
  }

  if (!useIsFocused()) return null;
  return (
    <MountedList getInitialIndex={getInitialIndex} onIndexChange={savePosition} {...listProps} />
  );
}
