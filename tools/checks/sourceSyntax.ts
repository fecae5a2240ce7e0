import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { APP_DIRECTORY, readAppFile } from './appFiles';

const SOURCE_DIRECTORIES = ['android/app/src', 'ios/Snipstow', 'modules'];
const FILE_EXTENSIONS = { kotlin: '.kt', swift: '.swift' };

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function listErrorLines(node: SgNode): number[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [start.line + 1];
  return node.children().flatMap(listErrorLines);
}

/** Parses without an SDK, so it finds no type errors. */
export function assertSourceSyntax(language: keyof typeof FILE_EXTENSIONS): void {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(APP_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((path) => extname(path) === FILE_EXTENSIONS[language])
      .map((path) => join(directory, path)),
  );
  assert(sourcePaths.length > 0, `found no ${language} file`);

  const errorLocations = sourcePaths.flatMap((path) =>
    listErrorLines(parse(language, readAppFile(path)).root()).map((line) => `${path}:${line}`),
  );
  assert(errorLocations.length === 0, `syntax errors at ${errorLocations.join(', ')}`);
}
