export type WindowLayout = {
  /** Large text: content that is normally side by side stacks. */
  isStacked: boolean;
  /** A small phone. */
  isNarrow: boolean;
  hasTwoColumns: boolean;
  hasSidebar: boolean;
  fontScale: number;
};

export function calculateWindowLayout(availableWidth: number, fontScale: number): WindowLayout {
  const isStacked = fontScale > 1.2;
  return {
    isStacked,
    isNarrow: availableWidth < 360,
    hasTwoColumns: availableWidth >= 680 && !isStacked,
    hasSidebar: availableWidth >= 1100,
    fontScale,
  };
}
