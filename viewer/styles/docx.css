/* docx-preview writes the paper's measures as inline styles, hence the !important. */
.docx-surface {
  padding: 12px 12px 0;
  color-scheme: light;
}

.docx-body {
  font-family: sans-serif;
}

.docx-body section.docx {
  padding: 24px 18px !important;
  background: var(--paper);
  hyphens: manual;
  overflow-wrap: break-word;
}

.docx-body section.docx + section.docx {
  margin-top: 12px;
}

.docx-body section.docx > :is(header, footer) {
  min-height: 0 !important;
  margin: 0 !important;
}

.docx-body article {
  column-count: auto !important;
}

.docx-body .table-frame {
  overflow-x: auto;
  padding: 1px;
}

.docx-body table {
  width: 100% !important;
  margin-inline: 0 !important;
  float: none !important;
  table-layout: auto !important;
}

.docx-body td {
  width: auto !important;
}

.docx-body p {
  line-height: 1.35 !important;
}

.docx-body img.is-missing {
  background: rgb(0 0 0 / 6%);
}

.docx-body svg {
  position: static !important;
  margin: 0 !important;
  max-width: 100%;
}

/* Word's cell margins, for a table whose style has none. */
:where(.docx-body td) {
  padding: 0 5px;
}
