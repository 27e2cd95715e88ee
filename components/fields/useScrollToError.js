import { createContext, useEffect, useRef, useState } from 'react';

// Leaves the label and the box of a field in view above its error.
const SCROLL_MARGIN = 160;

/** The Set to which each `FieldError` of a form adds its view while it shows; null outside a form. */
export const ErrorViewsContext = createContext(null);

function measureTop(view, contentView) {
  return new Promise((resolve) => view.measureLayout(contentView, (left, top) => resolve(top)));
}

/**
 * Scrolls a form to its topmost error each time `submitCount` changes.
 * @returns `scrollRef` for the scroll view, `contentRef` for the view that holds the fields, and
 *   `errorViews`, the value of `ErrorViewsContext`.
 */
export function useScrollToError(submitCount) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [errorViews] = useState(() => new Set());

  useEffect(() => {
    if (errorViews.size === 0) return;
    Promise.all([...errorViews].map((view) => measureTop(view, contentRef.current))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - SCROLL_MARGIN, 0) }),
    );
  }, [submitCount, errorViews]);

  return { scrollRef, contentRef, errorViews };
}
