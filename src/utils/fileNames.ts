/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM_LENGTH = 60;

/** "Signers: Heat / Hot water" becomes "signers-heat-hot-water.csv". */
export function buildCsvFileName(title: string): string {
  const words = title
    .toLowerCase()
    .split(/[\s/\\:*?"<>|.,#%]+/)
    .filter(Boolean);
  return `${Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('')}.csv`;
}
