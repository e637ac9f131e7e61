const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Counts code points, as the server does. `length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `search`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const foldedText = foldText(text);
  return foldText(search)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
}

/** Sorts with digit runs ordered by value, so that "2" precedes "10". */
export function sortNaturally<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  return items
    .map(item => ({
      item,
      key: foldText(getText(item)).replace(/\d+/g, digits => digits.padStart(12, '0')),
    }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
