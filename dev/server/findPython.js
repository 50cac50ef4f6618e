const fs = require('node:fs');
const path = require('node:path');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Returns the interpreter of server/.venv, or throws one line that says how to create it. */
function findPython() {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!fs.existsSync(pythonPath)) {
    throw new Error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt',
    );
  }
  return pythonPath;
}

module.exports = { SERVER_DIRECTORY, findPython };
