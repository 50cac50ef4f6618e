// Office stores a character of the Symbol and Wingdings fonts, which phones lack, at U+F000 + code.
const SYMBOL_PATTERN = /[\uf020-\uf0ff]/g;
const REPLACEMENTS = {
  '\uf020': ' ',
  '\uf02d': '–',
  '\uf06e': '■',
  '\uf06f': '☐',
  '\uf071': '❑',
  '\uf076': '❖',
  '\uf0a7': '▪',
  '\uf0a8': '☐',
  '\uf0b7': '•',
  '\uf0d8': '➢',
  '\uf0e0': '→',
  '\uf0fb': '✗',
  '\uf0fc': '✓',
  '\uf0fd': '☒',
  '\uf0fe': '☑',
};

/** Replaces bullets and check boxes with their Unicode forms, in text and in style sheets. */
export function replaceSymbolCharacters(element) {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    // A style sheet holds only list markers. In text, a guess could change the meaning.
    const fallback = node.parentNode.tagName === 'STYLE' ? '•' : null;
    const text = node.data.replace(
      SYMBOL_PATTERN,
      (symbol) => REPLACEMENTS[symbol] ?? fallback ?? symbol,
    );
    if (text !== node.data) node.data = text;
  }
}
