import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference, flattenObject, uniq, xor } from 'es-toolkit';

import { LANGUAGES, type Language } from '../database/enums';
import { i18n } from './i18n';
import { loadCatalogue } from './loadCatalogue';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
/** A string or template literal that could be a key. */
const KEY_LITERAL = /(?<=['"`])(?:[\w.:]|\$\{[^}]*\})+(?=['"`])/g;
const TEMPLATE_EXPRESSION = /\$\{[^}]*\}/g;

/** Returns the texts of `language` by "namespace.key". */
const getTexts = (language: Language): Record<string, string> =>
  flattenObject(i18n.getDataByLanguage(language));

/** Returns the name in each "{{name}}" and "{{name, format}}" of `text`. */
const listPlaceholders = (text: string): string[] => text.match(/(?<=\{\{)[^,}]*/g) ?? [];

const englishTexts = getTexts('en');

describe.each(LANGUAGES)('the %s catalogue', language => {
  const pluralRules = new Intl.PluralRules(language);
  const { pluralCategories } = pluralRules.resolvedOptions();
  const expectedKeys = uniq(
    Object.keys(englishTexts).flatMap(key =>
      pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
    ),
  );

  const hasExpectedPlaceholders = (key: string, text: string): boolean => {
    // The Russian singular also serves 21, so it needs every placeholder of the plural.
    const isOnlySingular = key.endsWith('_one') && pluralRules.select(21) !== 'one';
    const englishKey = isOnlySingular ? key : key.replace(PLURAL_SUFFIX, '_other');
    const mismatches = xor(
      listPlaceholders(text),
      listPlaceholders(englishTexts[englishKey] ?? ''),
    );
    return mismatches.every(placeholder => isOnlySingular && placeholder === 'count');
  };

  beforeAll(() => loadCatalogue(language));

  it('has every key and plural form', () => {
    expect(difference(expectedKeys, Object.keys(getTexts(language)))).toEqual([]);
  });

  it('has no extra key or plural form', () => {
    expect(difference(Object.keys(getTexts(language)), expectedKeys)).toEqual([]);
  });

  it('has the placeholders of the English text', () => {
    const entries = Object.entries(getTexts(language));

    expect(entries.filter(([key, text]) => !hasExpectedPlaceholders(key, text))).toEqual([]);
  });

  it('has no empty text', () => {
    expect(Object.entries(getTexts(language)).filter(([, text]) => !text.trim())).toEqual([]);
  });
});

it.each([
  ['es', / las? \{\{time/],
  ['pt-BR', / às? \{\{time/],
] as const)('has no %s text with a fixed article before a time', async (language, pattern) => {
  await loadCatalogue(language);

  expect(Object.values(getTexts(language)).filter(text => pattern.test(text))).toEqual([]);
});

/** Returns a pattern for each literal in the source, where `${...}` matches within one segment. */
const listSourceKeyPatterns = (): RegExp[] => {
  const literals = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /(?<!\.test)\.tsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap(source => source.match(KEY_LITERAL) ?? []);
  return uniq(literals)
    .filter(literal => /[a-z]{2}/i.test(literal.replace(TEMPLATE_EXPRESSION, '')))
    .map(literal => literal.replace(TEMPLATE_EXPRESSION, '\\w+').replace(/[.:]/g, '\\.'))
    .map(pattern => new RegExp(`(^|\\.)${pattern}$`));
};

it('has no English key that the source does not mention', () => {
  const patterns = listSourceKeyPatterns();
  const keys = uniq(Object.keys(englishTexts).map(key => key.replace(/_(zero|one|other)$/, '')));

  expect(keys.filter(key => !patterns.some(pattern => pattern.test(key)))).toEqual([]);
});
