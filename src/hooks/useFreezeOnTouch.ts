import { useState } from 'react';

/** Defers changes of `value` while a finger is on the scroll view that receives `touchHandlers`. */
export function useFreezeOnTouch<Value>(value: Value) {
  const [isTouching, setIsTouching] = useState(false);
  // A native scroll cancels the touch, so the drag is tracked separately.
  const [isDragging, setIsDragging] = useState(false);
  const [displayedValue, setDisplayedValue] = useState(value);
  if (!isTouching && !isDragging && displayedValue !== value) setDisplayedValue(value);

  const touchHandlers = {
    onTouchStart: () => setIsTouching(true),
    onTouchEnd: () => setIsTouching(false),
    onTouchCancel: () => setIsTouching(false),
    onScrollBeginDrag: () => setIsDragging(true),
    onScrollEndDrag: () => setIsDragging(false),
  };
  return { displayedValue, touchHandlers };
}
