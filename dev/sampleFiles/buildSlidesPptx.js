const { buildArtworkPng } = require('./buildArtworkPng');
const { escapeXml, RELATIONSHIPS, SCHEMAS } = require('./buildOfficePackage');
const { buildRelationshipsXml, zipParts } = require('./zipParts');

const NAMESPACES = `xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:a="${SCHEMAS}/drawingml/2006/main" xmlns:r="${RELATIONSHIPS}"`;
const EMUS_PER_POINT = 12_700;

function buildShapeProperties(box) {
  const [x, y, width, height] = box.map((points) => points * EMUS_PER_POINT);
  return `<p:spPr><a:xfrm><a:off x="${x}" y="${y}"/><a:ext cx="${width}" cy="${height}"/></a:xfrm><a:prstGeom prst="rect"/></p:spPr>`;
}

function buildTextBox(text, box, runProperties) {
  return `<p:sp><p:nvSpPr><p:cNvPr id="${box[1]}" name="Text"/><p:cNvSpPr txBox="1"/><p:nvPr/></p:nvSpPr>${buildShapeProperties(box)}<p:txBody><a:bodyPr wrap="square"/><a:p><a:r>${runProperties}<a:t>${escapeXml(text)}</a:t></a:r></a:p></p:txBody></p:sp>`;
}

function buildSlide(title) {
  const shapes = [
    buildTextBox(title, [50, 140, 420, 160], '<a:rPr sz="5400" b="1"/>'),
    buildTextBox(
      'Website',
      [50, 340, 420, 60],
      '<a:rPr sz="2800"><a:hlinkClick r:id="link"/></a:rPr>',
    ),
    `<p:pic><p:nvPicPr><p:cNvPr id="2" name="Picture"/><p:cNvPicPr/><p:nvPr/></p:nvPicPr><p:blipFill><a:blip r:embed="picture"/><a:stretch/></p:blipFill>${buildShapeProperties([520, 0, 440, 540])}</p:pic>`,
  ];
  return `<p:sld ${NAMESPACES}><p:cSld><p:spTree>${shapes.join('')}</p:spTree></p:cSld></p:sld>`;
}

/** A presentation with one slide for each of `titles`. Each has a picture and a link to `url`. */
async function buildSlidesPptx(titles, url = 'https://example.com/') {
  const numbers = titles.map((_, index) => index + 1);
  const slideIds = numbers.map((number) => `<p:sldId id="${255 + number}" r:id="rId${number}"/>`);
  const slideParts = numbers.flatMap((number) => [
    [`ppt/slides/slide${number}.xml`, buildSlide(titles[number - 1])],
    [
      `ppt/slides/_rels/slide${number}.xml.rels`,
      buildRelationshipsXml({
        picture: ['image', '../media/picture.png'],
        link: ['hyperlink', url],
      }),
    ],
  ]);

  return zipParts('ppt/presentation.xml', {
    'ppt/presentation.xml': `<p:presentation ${NAMESPACES}><p:sldIdLst>${slideIds.join('')}</p:sldIdLst><p:sldSz cx="12192000" cy="6858000"/></p:presentation>`,
    'ppt/_rels/presentation.xml.rels': buildRelationshipsXml(
      Object.fromEntries(
        numbers.map((number) => [`rId${number}`, ['slide', `slides/slide${number}.xml`]]),
      ),
    ),
    'ppt/media/picture.png': await buildArtworkPng(),
    ...Object.fromEntries(slideParts),
  });
}

module.exports = { buildSlidesPptx };
