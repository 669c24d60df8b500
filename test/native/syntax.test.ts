import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORIES,
  listPaths,
  readText,
} from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

// The parser recovers from a missing token by inserting an empty node.
function collectErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError
    ? [node.range().start.line + 1]
    : node.children().flatMap(collectErrorLines);
}

function findErrorLines(language: string, source: string): number[] {
  return collectErrorLines(parse(language, source).root());
}

it.each([
  ['swift', 'func run() { print(1 }'],
  ['kotlin', 'fun run() { print(1 }'],
])('reports a missing parenthesis in %s', (language, source) => {
  expect(findErrorLines(language, source)).toEqual([1]);
});

it.each(listPaths(IOS_DIRECTORIES, /\.swift$/))('parses %s', path => {
  expect(findErrorLines('swift', readText(path))).toEqual([]);
});

it.each(listPaths([ANDROID_DIRECTORY], /\.kt$/))('parses %s', path => {
  expect(findErrorLines('kotlin', readText(path))).toEqual([]);
});

it.each(
  listPaths(
    [ANDROID_DIRECTORY, ...IOS_DIRECTORIES],
    /\.(xml|plist|entitlements|xcprivacy|storyboard)$/,
  ),
)('parses %s', path => {
  expect(XMLValidator.validate(readText(path))).toBe(true);
});
