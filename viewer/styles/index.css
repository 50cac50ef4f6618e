/* The color variables are the app's palette, set by applyAppearance.js. */
@import './base.css';
@import './pages.css';
@import './docx.css';
@import './grid.css';
