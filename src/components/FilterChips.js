import { useEffect, useRef } from 'react';

import { Chip, ChipRow } from './Chip';

/** A row of choices that scrolls to the selected one. `options` holds the props of each Chip, and its `key`. */
export function FilterChips({ label, options, contentStyle }) {
  const scrollRef = useRef(null);
  const widthsRef = useRef({ content: 0, viewport: 0 });
  const selectedIndex = options.findIndex(({ isSelected }) => isSelected);
  const middleIndex = (options.length - 1) / 2;

  function revealSelectedChip() {
    const { content, viewport } = widthsRef.current;
    if (selectedIndex > middleIndex) scrollRef.current.scrollToEnd();
    else
      scrollRef.current.scrollTo({
        x: selectedIndex < middleIndex ? 0 : Math.max(content - viewport, 0) / 2,
      });
  }
  useEffect(revealSelectedChip, [selectedIndex, middleIndex]);

  // A scroll command has no effect before the row is measured.
  function handleLayout({ nativeEvent }) {
    widthsRef.current.viewport = nativeEvent.layout.width;
    revealSelectedChip();
  }

  function storeContentWidth(width) {
    widthsRef.current.content = width;
  }

  return (
    <ChipRow
      ref={scrollRef}
      role="radiogroup"
      aria-label={label}
      onLayout={handleLayout}
      onContentSizeChange={storeContentWidth}
      contentStyle={contentStyle}
    >
      {options.map(({ key, ...chipProps }) => (
        <Chip key={key} {...chipProps} />
      ))}
    </ChipRow>
  );
}
