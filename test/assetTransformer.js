/** Importing a data file gives its path, which the fake device reads. */
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
