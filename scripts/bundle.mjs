// Builds the release JavaScript for both phones, checks that it holds no development code, and runs
// it from a cold start.
// Usage: node scripts/bundle.mjs [ENTRY_FILE]
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const REACT_NATIVE_CLI = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
const COLD_START_CHECK = path.join(PROJECT_DIRECTORY, 'test/release/checkColdStart.ts');
const HERMES_COMPILER = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[
    process.platform
  ],
);
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|node_modules\/(sql\.js|react-native-web)\//;

const runCommand = (executable, commandArguments) =>
  execFileSync(executable, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });

const listForbiddenSources = sourceMapPath =>
  JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sections.flatMap(section => section.map.sources)
    .map(source => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));

const buildBundle = (platform, entryFile) => {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    // The Gradle and Xcode builds also pass unminified code to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const forbiddenSources = listForbiddenSources(sourceMapPath);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code:\n${forbiddenSources.join('\n')}`,
    );
  }

  runCommand(process.execPath, ['--import=tsx', COLD_START_CHECK, platform, bundlePath]);
  runCommand(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB of Hermes bytecode`;
};

const [entryFile = 'index.js'] = process.argv.slice(2);
console.log(['android', 'ios'].map(platform => buildBundle(platform, entryFile)).join('\n'));
