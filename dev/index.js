// `require` keeps the browser from evaluating native modules, and a phone from evaluating stand-ins.
if (process.env.EXPO_OS === 'web') {
  require('./preview');
} else {
  require('../index');
}
