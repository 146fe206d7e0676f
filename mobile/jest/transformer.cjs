// Expo's Babel transform, done once for both platforms and all workers. Jest's own cache is by project, and
// its workers all compile the same file at the same moment.
const { hash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");

const TOOLS = [
  fs.readFileSync(__filename, "utf8"),
  fs.readFileSync(path.join(__dirname, "../babel.config.js"), "utf8"),
  require("babel-preset-expo/package.json").version,
  require("jest-expo/package.json").version,
];
/** Outside a release build, this is all that Expo's preset compiles differently for iOS and Android. */
const PLATFORM_CONSTANT = "EXPO_OS";
/** After this, the worker that began a file is taken to have died. */
const PATIENCE_MILLIS = 3000;
const RETRY_MILLIS = 5;

function waitIfBegun(file) {
  const isFirst = fs.mkdirSync(path.dirname(file), { recursive: true });
  const deadline = isFirst ? 0 : Date.now() + PATIENCE_MILLIS;
  while (!fs.existsSync(file) && Date.now() < deadline) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, RETRY_MILLIS);
  }
}

exports.createTransformer = ({ babelJest, babelOptions }) => {
  const { platform, ...caller } = babelOptions.caller;
  const tools = hash("sha1", JSON.stringify([TOOLS, { ...babelOptions, caller }]));
  const babel = require(babelJest).createTransformer(babelOptions);

  function getCacheKey(source, filename, { instrument }) {
    const target = source.includes(PLATFORM_CONSTANT) ? platform : "both";
    return hash("sha1", [tools, target, instrument, filename, source].join("\0"));
  }

  function compile(source, filename, options) {
    const key = getCacheKey(source, filename, options);
    const file = path.join(options.config.cacheDirectory, "both-platforms", key, "compiled.json");
    waitIfBegun(file);
    if (fs.existsSync(file)) return JSON.parse(fs.readFileSync(file, "utf8"));
    const compiled = babel.process(source, filename, options);
    const draft = `${file}.${process.pid}`;
    fs.writeFileSync(draft, JSON.stringify(compiled));
    fs.renameSync(draft, file);
    return compiled;
  }

  return { canInstrument: true, getCacheKey, process: compile };
};
