export type ListStructure<TItem> = {
  /** Consecutive items with the same key share one card. Without it, all items of a section do. */
  getGroupKey?: (item: TItem) => string;
  /** A title appears above each run of items with the same title. */
  getSectionTitle?: (item: TItem) => string;
};

export type ListEntry<TItem> = {
  endsGroup: boolean;
  item: TItem;
  /** Set on the first entry of a section only. */
  sectionTitle: string | undefined;
  startsGroup: boolean;
};

/** Marks where cards and sections begin and end, so that a flat, virtualized list can draw them. */
export function buildListEntries<TItem>(
  items: readonly TItem[],
  { getGroupKey, getSectionTitle }: ListStructure<TItem>,
): ListEntry<TItem>[] {
  const isSameSection = (
    item: TItem,
    neighbor: TItem | undefined,
  ): neighbor is TItem =>
    neighbor !== undefined &&
    getSectionTitle?.(item) === getSectionTitle?.(neighbor);
  const isSameGroup = (item: TItem, neighbor: TItem | undefined): boolean =>
    isSameSection(item, neighbor) &&
    getGroupKey?.(item) === getGroupKey?.(neighbor);

  return items.map((item, index) => ({
    endsGroup: !isSameGroup(item, items[index + 1]),
    item,
    sectionTitle: isSameSection(item, items[index - 1])
      ? undefined
      : getSectionTitle?.(item),
    startsGroup: !isSameGroup(item, items[index - 1]),
  }));
}
