const { buildArtworkPng } = require('./buildArtworkPng');
const { escapeXml, RELATIONSHIPS, SCHEMAS } = require('./buildOfficePackage');
const { buildRelationshipsXml, zipParts } = require('./zipParts');

const NAMESPACES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIPS}" xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:wp="${SCHEMAS}/drawingml/2006/wordprocessingDrawing" xmlns:pic="${SCHEMAS}/drawingml/2006/picture"`;
// Six inches, which is wider than a phone.
const PICTURE_SIZE = 'cx="5486400" cy="2743200"';
const PICTURE = `<w:r><w:drawing><wp:inline><wp:extent ${PICTURE_SIZE}/><a:graphic><a:graphicData><pic:pic><pic:blipFill><a:blip r:embed="picture"/></pic:blipFill><pic:spPr><a:xfrm><a:ext ${PICTURE_SIZE}/></a:xfrm></pic:spPr></pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>`;
// As Word writes it: a private-use character of the Symbol font.
const NUMBERING = `<w:numbering ${NAMESPACES}><w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:numFmt w:val="bullet"/><w:lvlText w:val="\uf0b7"/><w:pPr><w:ind w:left="720" w:hanging="360"/></w:pPr></w:lvl></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>`;
const BULLET = '<w:pPr><w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr></w:pPr>';

const buildRun = (text) => `<w:r><w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r>`;

/**
 * A Word document with a list, a picture, a link to `url`, a link to a bookmark at its end, and
 * `html` as an embedded chunk. `extraParts` are added to its archive.
 */
async function buildIllustratedDocx({ url = 'https://example.com/', html = '', extraParts } = {}) {
  const paragraphs = [
    buildRun('Brand gui') + buildRun('delines'),
    BULLET + buildRun('Logo'),
    BULLET + buildRun('Colors'),
    PICTURE,
    `<w:hyperlink r:id="link">${buildRun('Website')}</w:hyperlink>`,
    `<w:hyperlink w:anchor="annex">${buildRun('See the annex')}</w:hyperlink>`,
    ...Array.from({ length: 80 }, (_, index) => buildRun(`Rule ${index + 1}`)),
    `<w:bookmarkStart w:id="0" w:name="annex"/>${buildRun('Annex of the guidelines')}`,
  ];

  return zipParts('word/document.xml', {
    'word/document.xml': `<w:document ${NAMESPACES}><w:body><w:p>${paragraphs.join('</w:p><w:p>')}</w:p><w:altChunk r:id="chunk"/></w:body></w:document>`,
    'word/_rels/document.xml.rels': buildRelationshipsXml({
      numbering: ['numbering', 'numbering.xml'],
      picture: ['image', 'media/picture.png'],
      link: ['hyperlink', url],
      chunk: ['aFChunk', 'chunk.html'],
    }),
    'word/numbering.xml': NUMBERING,
    'word/media/picture.png': await buildArtworkPng(),
    'word/chunk.html': html,
    ...extraParts,
  });
}

module.exports = { buildIllustratedDocx };
