export function splitIntoGroups<Item>(items: Item[], groupSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / groupSize) }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
}
