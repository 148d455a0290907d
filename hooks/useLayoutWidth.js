import { useState } from 'react';

/** Returns `[width, onLayout]`. The width is 0 until the view has been laid out. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent }) {
    // A hidden screen reports 0; keeping the last width avoids redrawing when it is shown again.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return [width, handleLayout];
}
