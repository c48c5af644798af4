import { type RefCallback, useCallback, useState } from 'react';

/** The size is null until the element that has the ref is mounted. */
export function useElementSize(): [RefCallback<HTMLElement>, DOMRectReadOnly | null] {
  const [size, setSize] = useState<DOMRectReadOnly | null>(null);

  const observeElement = useCallback((element: HTMLElement) => {
    const updateSize = (): void => setSize(element.getBoundingClientRect());
    const observer = new ResizeObserver(updateSize);
    observer.observe(element);
    updateSize();
    return () => observer.disconnect();
  }, []);

  return [observeElement, size];
}
