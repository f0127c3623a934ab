import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useFocusedInputScroll } from '../../src/components/overlays/useFocusedInputScroll';

const FOOTER_HEIGHT = 100;

it.each([
  [400, [[{ y: 106, animated: false }]]],
  [506, []],
])('with an input that ends at 350 and a viewport height of %i, calls scrollTo with %j', (height, expectedCalls) => {
  const focusedInput = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 200, 50) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  const { scrollViewProps, contentProps } = renderHook(() => useFocusedInputScroll(FOOTER_HEIGHT)).result.current;
  const scrollTo = jest.fn();
  scrollViewProps.ref.current = { scrollTo };
  contentProps.ref.current = {};

  scrollViewProps.onLayout({ nativeEvent: { layout: { height } } });

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});
