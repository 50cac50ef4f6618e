const { buildPage } = require('./buildPage');

buildPage();
