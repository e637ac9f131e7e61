import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from '../../src/hooks/useScrollToFocusedInput';

/** Shows the keyboard over a viewport that spans 100 to 400. Returns the ScrollView's scrollTo. */
function showKeyboard({ top, height }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height),
  });
  const { ref, onLayout, onScroll } = renderHook(useScrollToFocusedInput).result.current;
  ref.current = { getNativeScrollRef: () => ({}), scrollTo: jest.fn() };
  onScroll({ nativeEvent: { contentOffset: { y: 100 } } });
  onLayout({ nativeEvent: { layout: { height: 300 } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return ref.current.scrollTo;
}

it('scrolls a hidden input and its error line into view', () => {
  expect(showKeyboard({ top: 500, height: 50 })).toHaveBeenCalledWith({ y: 290 });
});

it('does not scroll when the input is visible', () => {
  expect(showKeyboard({ top: 300, height: 50 })).not.toHaveBeenCalled();
});

it('keeps the top of an input that is taller than the viewport visible', () => {
  expect(showKeyboard({ top: 500, height: 400 })).toHaveBeenCalledWith({ y: 500 });
});
