const { strToU8, zipSync } = require('fflate');

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

const escapeXml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function buildRelationships(parts, directory = '') {
  const entries = parts.map(
    ({ path, relationship }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${relationship}" Target="${path.slice(directory.length)}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

function buildContentTypes(parts) {
  const overrides = parts.map(
    ({ path, contentType }) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.${contentType}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${overrides.join('')}</Types>`;
}

/**
 * Zips an Office document. A part is `{ path, contentType, xml }`. Each of `childParts` also has a
 * `relationship`, whose ids run from rId1.
 */
function buildOfficePackage(mainPart, childParts = []) {
  const parts = [mainPart, ...childParts];
  const [directory, mainName] = mainPart.path.split('/');
  const entries = [
    ['[Content_Types].xml', buildContentTypes(parts)],
    ['_rels/.rels', buildRelationships([{ ...mainPart, relationship: 'officeDocument' }])],
    [`${directory}/_rels/${mainName}.rels`, buildRelationships(childParts, `${directory}/`)],
    ...parts.map(({ path, xml }) => [path, xml]),
  ];
  return zipSync(
    Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(XML_DECLARATION + xml)])),
  );
}

module.exports = { buildOfficePackage, escapeXml, RELATIONSHIPS, SCHEMAS };
