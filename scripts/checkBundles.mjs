// Checks what can be checked of both phone builds without a native SDK: autolinking, codegen, the
// release bundle's contents, and the size of its Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 7_500_000;
const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;

function runCommand(command, commandArguments) {
  const options = { encoding: 'utf8', maxBuffer: Infinity, stdio: ['ignore', 'pipe', 'inherit'] };
  return execFileSync(command, commandArguments, options);
}

function runReactNative(commandLine) {
  return runCommand('npx', ['react-native', ...commandLine.split(' ')]);
}

function checkAutolinking(platform) {
  const { dependencies, project } = JSON.parse(runReactNative(`config --platform ${platform}`));
  const linkedCount = Object.values(dependencies).filter(each => each.platforms[platform]).length;
  if (!project[platform] || linkedCount === 0) {
    throw new Error(`Autolinking found no ${platform} project or no native library.`);
  }
  return linkedCount;
}

function checkBundleSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources
    .map(source => relative('.', source))
    .filter(source => /^(dev|test|e2e)\/|^src\/.*\.test\.js$/.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} holds development code: ${developmentSources.join(', ')}`);
  }
}

function checkPlatform(platform) {
  const linkedCount = checkAutolinking(platform);
  runReactNative(`codegen --platform ${platform} --outputPath ${OUTPUT_DIRECTORY}/codegen`);

  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runReactNative(
    `bundle --platform ${platform} --dev false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`,
  );
  checkBundleSources(`${bundlePath}.map`);

  // These are the flags of React Native's release builds, which keep debug data in the source map.
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runCommand(HERMES_COMPILER, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = statSync(bytecodePath);
  console.log(
    `${platform}: ${linkedCount} native libraries, ${(size / 1e6).toFixed(2)} MB of bytecode`,
  );
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(checkPlatform);
