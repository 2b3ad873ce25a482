import { useRef } from 'react';

const AT_END = 48;
const NEAR_EDGE = 400;

/**
 * Keeps an upright list at its end while the reader is there, and moves `span` (from useWindow) as
 * they near its edges. An inverted list starts at its end for free, but a screen reader then reads
 * it backwards.
 */
export function useChatScroll(span, onNearStart) {
  const list = useRef(null);
  const last = useRef({ offset: 0, height: 0, turned: false });

  const showEnd = () => list.current?.scrollToEnd({ animated: false });
  const keepAtEnd = () => span.following && showEnd();

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const [offset, height] = [contentOffset.y, contentSize.height];
    const toEnd = height - offset - layoutMeasurement.height;
    // Rows that leave above also lower the offset.
    const movedUp = offset < last.current.offset && height > last.current.height - 1;
    const nearStart = offset < NEAR_EDGE;
    const nearLater = span.hasLater && toEnd < NEAR_EDGE;
    // Once for each approach, since events from before the window moved may still be on their way.
    const turned = last.current.turned && (nearStart || nearLater);
    const turn = !turned && (nearLater ? span.moveDown : nearStart && movedUp && onNearStart);
    last.current = { offset, height, turned: turned || Boolean(turn) };

    // A new message also puts the end out of sight; only moving up means the reader left it.
    if (toEnd < AT_END && !span.hasLater) span.follow();
    else if (movedUp) span.hold();
    if (turn) turn();
  }

  return {
    jumpToEnd() {
      span.follow();
      showEnd();
    },
    listProps: {
      ref: list,
      onScroll,
      onContentSizeChange: keepAtEnd,
      // The keyboard and a growing composer both shrink the list.
      onLayout: keepAtEnd,
      scrollEventThrottle: 16,
    },
  };
}
