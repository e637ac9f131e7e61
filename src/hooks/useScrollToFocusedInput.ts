import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

/** Room for the error message below the input. */
const BOTTOM_MARGIN = 40;

interface ScrollProps extends Pick<
  ScrollViewProps,
  'onLayout' | 'onScroll' | 'scrollEventThrottle'
> {
  ref: RefObject<ScrollView | null>;
}

/**
 * Returns props for a ScrollView that the keyboard shortens. Android scrolls the focused input
 * back into view by itself; iOS leaves it hidden.
 */
export function useScrollToFocusedInput(): ScrollProps {
  const scrollRef = useRef<ScrollView>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealInput(_left: number, top: number, _width: number, height: number): void {
      // An input that is taller than the viewport keeps its first line visible.
      const offset = Math.min(top, top + height + BOTTOM_MARGIN - viewport.current.height);
      if (offset > viewport.current.offset) {
        scrollRef.current?.scrollTo({ y: offset });
      }
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current?.getNativeScrollRef();
      if (scrollView) {
        // The measurement fails when the input is outside this ScrollView.
        TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView, revealInput, () => {});
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollRef,
    scrollEventThrottle: 16,
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
