import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

// About one row beyond each edge. Every further row delays the first frame of the list.
const DRAW_DISTANCE = 100;

/** A FlashList of records that have an `id`, newest first. It scrolls to the top when it grows. */
export function RecordList(listProps) {
  const listRef = useRef(null);
  const recordCount = listProps.data.length;
  const previousCountRef = useRef(recordCount);

  useEffect(() => {
    if (recordCount > previousCountRef.current) listRef.current.scrollToTop({ animated: false });
    previousCountRef.current = recordCount;
  }, [recordCount]);

  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(record) => record.id}
      // The default would keep a newly added first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ref={listRef}
      {...listProps}
    />
  );
}
