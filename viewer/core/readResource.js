/** Returns the bytes of a file that buildPage.js embedded in the page. */
export function readResource(name) {
  const element = document.querySelector(`script[data-resource="${CSS.escape(name)}"]`);
  if (!element) throw new Error(`The page has no resource named "${name}".`);

  const binaryText = atob(element.textContent);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}
