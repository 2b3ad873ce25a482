import { useRef, useState } from 'react';
import { Platform } from 'react-native';

const NEAR_END = 48;
const NEAR_START = 240;

/**
 * Keeps an upright list at its end while the reader is there, and keeps their place when older
 * messages are put in above. An inverted list does both for free, but a screen reader then reads
 * it backwards.
 */
export function useChatScroll({ firstKey, onNearStart }) {
  const list = useRef(null);
  const place = useRef({ following: true, offset: 0, toEnd: 0, height: 0, firstKey });
  const [away, setAway] = useState(false);

  function follow(following) {
    place.current.following = following;
    setAway(!following);
  }

  const showEnd = () => list.current?.scrollToEnd({ animated: false });

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const offset = contentOffset.y;
    const toEnd = contentSize.height - offset;
    const movedUp = offset < place.current.offset;
    place.current.offset = offset;
    // The list can scroll after it has grown and before onContentSizeChange says so.
    if (Math.abs(contentSize.height - place.current.height) < 2) place.current.toEnd = toEnd;
    // A new message also puts the end out of sight; only moving up means the reader left it.
    if (toEnd - layoutMeasurement.height < NEAR_END) follow(true);
    else if (movedUp) follow(false);
    if (movedUp && offset < NEAR_START) onNearStart();
  }

  function onContentSizeChange(_, height) {
    const grewAbove = firstKey !== place.current.firstKey;
    Object.assign(place.current, { firstKey, height });
    if (place.current.following) showEnd();
    // react-native-web has no maintainVisibleContentPosition.
    else if (grewAbove && Platform.OS === 'web') {
      list.current.scrollTo({ y: height - place.current.toEnd, animated: false });
    }
  }

  return {
    away,
    jumpToEnd() {
      follow(true);
      showEnd();
    },
    listProps: {
      ref: list,
      onScroll,
      onContentSizeChange,
      // The keyboard and a growing composer both shrink the list.
      onLayout: () => place.current.following && showEnd(),
      scrollEventThrottle: 16,
      maintainVisibleContentPosition: { minIndexForVisible: 1 },
    },
  };
}
