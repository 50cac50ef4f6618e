import { inflateArchive } from '../office/inflateArchive';
import { isTrue, listElements } from './parseXml';
import { readStyles } from './readStyles';
import { readSharedStrings, readWorksheet } from './readWorksheet';

/** Resolves to `readPart(path)`, which returns the text of an XML part, or undefined. */
async function readParts(bytes) {
  const chunksByPath = new Map();
  await inflateArchive(bytes, 'workbookExpansionBytes', (name, chunk) => {
    if (!/\.(xml|rels)$/i.test(name)) return;
    const path = name.toLowerCase().replaceAll('\\', '/');
    if (!chunksByPath.has(path)) chunksByPath.set(path, []);
    chunksByPath.get(path).push(chunk);
  });

  return function readPart(path) {
    const decoder = new TextDecoder();
    return chunksByPath
      .get(path?.toLowerCase())
      ?.map((chunk) => decoder.decode(chunk, { stream: true }))
      .join('');
  };
}

function readRelationships(readPart, partPath) {
  const xml = readPart(partPath.replace(/[^/]*$/, '_rels/$&.rels'));
  return listElements(xml)
    .filter(({ name }) => name === 'Relationship')
    .map(({ attributes: { Id, Type, Target } }) => ({
      id: Id,
      type: Type.split('/').at(-1),
      path: decodeURIComponent(new URL(Target, `file:///${partPath}`).pathname.slice(1)),
    }));
}

function findPath(relationships, type) {
  return relationships.find((relationship) => relationship.type === type)?.path;
}

/** Resolves to `{ name, read() }` for each visible worksheet of an XLSX file. */
export async function readWorkbook(bytes, locale) {
  const readPart = await readParts(bytes);
  const workbookPath = findPath(readRelationships(readPart, ''), 'officeDocument');
  const relationships = readRelationships(readPart, workbookPath);
  const elements = listElements(readPart(workbookPath));
  if (elements[0].name !== 'workbook') throw new Error(`${workbookPath} is not a workbook.`);

  const uses1904Dates = elements.some(({ attributes }) => isTrue(attributes.date1904));
  const stringsXml = readPart(findPath(relationships, 'sharedStrings'));
  const context = {
    sharedStrings: stringsXml ? readSharedStrings(stringsXml) : [],
    styles: readStyles(readPart(findPath(relationships, 'styles')), { locale, uses1904Dates }),
  };

  return elements
    .filter(({ name, attributes }) => name === 'sheet' && !/hidden/i.test(attributes.state))
    .flatMap(({ attributes }) => {
      const { type, path } = relationships.find(({ id }) => id === attributes.id) ?? {};
      if (type !== 'worksheet') return [];
      return { name: attributes.name, read: () => readWorksheet(readPart(path), context) };
    });
}
