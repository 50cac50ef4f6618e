const foldedCharacters = new Map();

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    const folded = character
      .normalize('NFKD')
      .toLowerCase()
      // Diacritics, soft hyphens and zero-width spaces.
      .replace(/[\u0300-\u036f]|\u00ad|\u200b/g, '')
      .replace(/[‘’]/, "'")
      .replace(/[“”]/, '"')
      .replace(/\s/g, ' ');
    foldedCharacters.set(character, folded);
  }
  return foldedCharacters.get(character);
}

/** Removes case, accents, ligatures and repeated whitespace. */
export function foldText(text) {
  return text
    .replace(/[^ -~]/gu, foldCharacter)
    .toLowerCase()
    .replace(/ {2,}/g, ' ');
}

/** Returns the offset of each occurrence of `query` in `foldedText`. Both must be folded. */
export function findOffsets(foldedText, query) {
  const offsets = [];
  let offset = foldedText.indexOf(query);
  while (offset !== -1) {
    offsets.push(offset);
    offset = foldedText.indexOf(query, offset + query.length);
  }
  return offsets;
}

/** Returns `{ start, end }` in the unfolded `text` for each occurrence of the folded `query`. */
export function findRanges(text, query) {
  const units = [];
  const starts = [];
  const ends = [];
  let offset = 0;

  for (const character of text) {
    for (const unit of foldCharacter(character).split('')) {
      if (unit === ' ' && units.at(-1) === ' ') continue;
      units.push(unit);
      starts.push(offset);
      ends.push(offset + character.length);
    }
    offset += character.length;
  }

  return findOffsets(units.join(''), query).map((index) => ({
    start: starts[index],
    end: ends[index + query.length - 1],
  }));
}
