const TITLE_KEY = /^title$|Title$/;
const NAME_KEY = /^(name|address|meetPlace|neighbourhood)$|Name$/;
const TOTAL_KEY = /^(doorCount|doorTotal|doorTarget|goal)$/;
const COUNT_KEY = /Count$|^(doorsKnocked|answered|notHome|refused)$/;

function padText(text, length) {
  return text.padEnd(length, ' Featherstonehaugh of Morningside Heights');
}

/** Gives a response 120-character titles, 40-character names and six-digit counts. */
export function maximizeValue(key, value) {
  if (typeof value === 'string' && TITLE_KEY.test(key)) {
    return padText(value, 120);
  }
  if (typeof value === 'string' && NAME_KEY.test(key) && value !== '') {
    return padText(value, 40);
  }
  // A building gets four digits, so that the sum over a team's buildings has six.
  const scale = 'streetId' in this ? 1 : 100;
  if (typeof value === 'number' && TOTAL_KEY.test(key)) {
    return 8888 * scale;
  }
  return typeof value === 'number' && COUNT_KEY.test(key) ? 4680 * scale + value : value;
}

/** Empties each page of a response. */
export function removeItems(key, value) {
  if (key === 'nextCursor') {
    return null;
  }
  return key === 'items' ? [] : value;
}
