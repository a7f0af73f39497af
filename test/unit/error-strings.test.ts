import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { APP_LOCALES_DIRECTORY, readLocale } from '../support/locale-files';

const SOURCE_DIRECTORIES = ['app', 'src', 'domain', 'functions'];
const strings = readLocale(APP_LOCALES_DIRECTORY, 'en');
const namespaces = [...new Set(Object.keys(strings).map((key) => key.split('.')[0]))];
const KEY_START = new RegExp(`^(${namespaces.join('|')})\\.[\\w.-]*$`);
const ERROR_KEY = /\b(errors|validation)\./;

const sourceFiles = SOURCE_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => path.join(directory, fileName)),
).map((filePath) => ({ filePath, text: readFileSync(filePath, 'utf8') }));

function isTranslated(key) {
  return key in strings || `${key}_other` in strings;
}

/** In domain/, every key is an error code or a schema's message, whatever its name. */
function listLiteralKeys({ filePath, text }) {
  return [...text.matchAll(/'([\w.-]+)'/g)]
    .map(([, literal]) => literal)
    .filter((key) => KEY_START.test(key) && (filePath.startsWith('domain') || ERROR_KEY.test(key)));
}

/** Expands a template such as `payments.errors.${reason}` over the union type of its variable. */
function listTemplateKeys(node, checker) {
  if (!ts.isTemplateExpression(node) || !ERROR_KEY.test(node.head.text)) {
    return node.getChildren().flatMap((child) => listTemplateKeys(child, checker));
  }
  const type = checker.getTypeAtLocation(node.templateSpans[0].expression);
  return (type.isUnion() ? type.types : [type]).map(({ value }) => `${node.head.text}${value}`);
}

test('every literal error code and validation key has an English string', () => {
  const keys = sourceFiles.flatMap(listLiteralKeys);
  expect(keys).toEqual(
    expect.arrayContaining(['common.errors.notFound', 'office.join.codeInvalid']),
  );
  expect(keys.filter((key) => !isTranslated(key))).toEqual([]);
});

test('every computed error code has an English string', () => {
  const filePaths = sourceFiles
    .filter(({ text }) => /`\w+\.errors\.[\w.]*\$\{/.test(text))
    .map(({ filePath }) => filePath);
  const program = ts.createProgram(filePaths, {
    strict: true,
    types: [],
    lib: ['lib.es2023.d.ts'],
    jsx: ts.JsxEmit.Preserve,
    // The unions are all our own, so packages resolve to nothing, which saves seconds.
    moduleResolution: ts.ModuleResolutionKind.Classic,
    paths: { '@/*': [path.resolve('*')] },
  });
  const checker = program.getTypeChecker();
  const keys = filePaths.flatMap((filePath) =>
    listTemplateKeys(program.getSourceFile(filePath), checker),
  );
  expect(keys).toContain('payments.errors.insufficientFunds');
  expect(keys.filter((key) => !isTranslated(key))).toEqual([]);
});
