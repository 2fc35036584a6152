import { act, renderHook } from '@testing-library/react-native';
import { useFreezeOnTouch } from './useFreezeOnTouch';

it.each([
  ['new', []],
  ['old', ['onTouchStart']],
  ['new', ['onTouchStart', 'onTouchEnd']],
  ['old', ['onTouchStart', 'onScrollBeginDrag', 'onTouchCancel']],
  ['new', ['onTouchStart', 'onScrollBeginDrag', 'onTouchCancel', 'onScrollEndDrag']],
])('displays the %s value after %j', (expected, handlerNames) => {
  const { result, rerender } = renderHook(useFreezeOnTouch, { initialProps: 'old' });
  for (const handlerName of handlerNames) act(result.current.touchHandlers[handlerName]);

  rerender('new');

  expect(result.current.displayedValue).toBe(expected);
});
