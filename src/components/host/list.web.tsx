// FlatList measures each row on a timer of its own, which lays the page out again and again.
import { type ReactNode, startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';

import { Scroller } from './host';
import { FIRST_ROWS, type ListProps } from './host-props';

/** Tells whenever an element comes within so many screens of the view, or goes beyond. */
function watch(element: Element | null, screens: number, tell: (entry: IntersectionObserverEntry) => void) {
  const observer = new IntersectionObserver((entries) => entries.forEach(tell), {
    root: element?.closest('.scroller'),
    rootMargin: `${screens * 100}% 0px`,
  });
  if (element) observer.observe(element);
  return () => observer.disconnect();
}

/** Far from the view, a row leaves only its room behind. */
function Slot({ children }: { children: ReactNode }) {
  const slot = useRef<HTMLDivElement>(null);
  const [height, setHeight] = useState<number>();
  useEffect(
    () =>
      watch(slot.current, 3, ({ isIntersecting, boundingClientRect }) => {
        // On a hidden screen nothing has a size.
        if (isIntersecting) setHeight(undefined);
        else if (boundingClientRect.height > 0) setHeight(boundingClientRect.height);
      }),
    [],
  );
  return (
    <div ref={slot} style={{ height }}>
      {height === undefined && children}
    </div>
  );
}

export function List<Item>(props: ListProps<Item>) {
  const { items, keyOf, renderRow, view, header, empty, contentStyle, onEndReached } = props;
  const end = useRef<HTMLDivElement>(null);
  const [grown, setGrown] = useState({ view, count: FIRST_ROWS });
  if (grown.view !== view) setGrown({ view, count: FIRST_ROWS });
  const { count } = grown;

  const grow = useEffectEvent(() => {
    if (count < items.length) startTransition(() => setGrown({ view, count: count + FIRST_ROWS }));
    else onEndReached?.();
  });
  // A new observer tells at once if the end is still near.
  useEffect(
    () => watch(end.current, 1, ({ isIntersecting }) => isIntersecting && grow()),
    [grown, items.length],
  );

  return (
    <Scroller contentStyle={contentStyle}>
      {header}
      {items.length === 0 && empty}
      {items.slice(0, count).map((item, index) => (
        <Slot key={keyOf(item)}>{renderRow(item, index)}</Slot>
      ))}
      <div ref={end} />
    </Scroller>
  );
}
