const { strToU8, zipSync } = require('fflate');

const { RELATIONSHIPS, SCHEMAS } = require('./buildOfficePackage');

/** `entries` maps a relationship id to `[type, target]`. A target with a scheme is external. */
function buildRelationshipsXml(entries) {
  const elements = Object.entries(entries).map(([id, [type, target]]) => {
    const mode = target.includes(':') ? ' TargetMode="External"' : '';
    return `<Relationship Id="${id}" Type="${RELATIONSHIPS}/${type}" Target="${target}"${mode}/>`;
  });
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** Zips an Office package with pictures or external links. `parts` maps a path to text or bytes. */
function zipParts(mainPath, parts) {
  const entries = Object.entries({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/></Types>`,
    '_rels/.rels': buildRelationshipsXml({ rId1: ['officeDocument', mainPath] }),
    ...parts,
  }).map(([path, content]) => [path, typeof content === 'string' ? strToU8(content) : content]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}

module.exports = { buildRelationshipsXml, zipParts };
