const { createHash } = require('node:crypto');
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');

const VIEWER_DIRECTORY = path.resolve(__dirname, '..');
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const PAGE_PATH = path.join(VIEWER_DIRECTORY, 'dist/viewer.html');

// The oldest engines that the legacy build of pdf.js supports.
const TARGETS = ['chrome118', 'safari16.4'];
const PDFJS_DATA_PATTERNS = {
  cmaps: /\.bcmap$/,
  standard_fonts: /\.(pfb|ttf)$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

function bundleFile(entryPath) {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    // A page with a file URL cannot start a module worker.
    format: 'iife',
    target: TARGETS,
    define: { 'import.meta.url': '""' },
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

function listResources() {
  const worker = bundleFile(path.join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs'));
  const dataFiles = Object.entries(PDFJS_DATA_PATTERNS).flatMap(([directory, pattern]) =>
    readdirSync(path.join(PDFJS_DIRECTORY, directory))
      .filter((name) => pattern.test(name))
      .map((name) => [
        `${directory}/${name}`,
        readFileSync(path.join(PDFJS_DIRECTORY, directory, name)),
      ]),
  );
  const font = require.resolve('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf');
  const boldFont = require.resolve('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf');
  return [
    ['pdf.worker.js', Buffer.from(worker)],
    ['font/500', readFileSync(font)],
    ['font/700', readFileSync(boldFont)],
    ...dataFiles,
  ];
}

function buildPolicy(script) {
  const hash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src blob: data:',
    // readDocument.js withdraws this before any of the document's bytes is parsed.
    'connect-src file: blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Writes the viewer, with its scripts, styles and data, as one HTML file at `PAGE_PATH`. */
function buildPage() {
  // Inside a script element, "<!--" changes how the HTML parser finds the end tag.
  const script = bundleFile(path.join(VIEWER_DIRECTORY, 'main.js')).replaceAll('<!--', '\\x3C!--');
  const resourceElements = listResources().map(
    ([name, content]) =>
      `<script type="text/plain" data-resource="${name}">${content.toString('base64')}</script>`,
  );

  mkdirSync(path.dirname(PAGE_PATH), { recursive: true });
  writeFileSync(
    PAGE_PATH,
    `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildPolicy(script)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, user-scalable=no">
<style>${bundleFile(path.join(VIEWER_DIRECTORY, 'styles/index.css'))}</style>
</head>
<body>
<main id="scroller"></main>
${resourceElements.join('\n')}
<script>${script}</script>
</body>
</html>
`,
  );
}

module.exports = { buildPage, PAGE_PATH };
