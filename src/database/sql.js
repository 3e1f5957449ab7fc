/** SQLite before 3.32 accepts at most 999 variables in a statement. */
export const MAXIMUM_VARIABLE_COUNT = 999;

export function createPlaceholders(count) {
  return Array(count).fill('?').join(',');
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns a GLOB pattern that finds `text` in any letter case. LIKE folds only ASCII letters. */
export function createSearchPattern(text) {
  const toCharacterClass = (character) => {
    const variants = [character.toLowerCase(), character.toUpperCase()];
    const isLiteral = variants[0] === variants[1] && !'*?['.includes(character);
    const singleCharacterVariants = variants.filter((variant) => [...variant].length === 1);
    return isLiteral ? character : `[${character}${singleCharacterVariants.join('')}]`;
  };
  return `*${[...text].map(toCharacterClass).join('')}*`;
}

export function createAssignments(columns) {
  return columns.map((column) => `${column} = ?`).join(', ');
}
