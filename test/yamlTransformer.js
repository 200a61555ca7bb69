// Lets a test import a YAML file. Jest caches the result, so the contract is parsed once.
const YAML = require('yaml');

module.exports = {
  process: source => ({ code: `module.exports = ${JSON.stringify(YAML.parse(source))};` }),
};
