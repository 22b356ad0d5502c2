import type { Direction, LanguageTag, Script } from '@/types/enums';

/** What turns key presses into text, where a key is not simply its letter. */
type InputMethod = 'pinyin' | 'kana' | 'hangul' | 'vietnamese' | 'greek' | 'indic' | 'thai';

export interface Language {
  tag: LanguageTag;
  ownName: string;
  script: Script;
  direction: Direction;
  /** Spaces stand between its words. */
  spaced: boolean;
  /** It has capital letters. */
  cased: boolean;
  inputMethod: InputMethod | null;
  /** Letters that look accented, but that no writer would type as the plain letter. */
  ownLetters: string;
}

type Rules = Omit<Language, 'tag' | 'ownName' | 'script'>;

const USUAL: Rules = { direction: 'ltr', spaced: true, cased: false, inputMethod: null, ownLetters: '' };

const BY_SCRIPT: Record<Script, Partial<Rules>> = {
  Latn: { cased: true },
  Cyrl: { cased: true, ownLetters: 'йї' },
  Grek: { cased: true, inputMethod: 'greek' },
  Arab: { direction: 'rtl' },
  Hebr: { direction: 'rtl' },
  Deva: { inputMethod: 'indic' },
  Beng: { inputMethod: 'indic' },
  Guru: { inputMethod: 'indic' },
  Taml: { inputMethod: 'indic' },
  Telu: { inputMethod: 'indic' },
  Thai: { spaced: false, inputMethod: 'thai' },
  Hans: { spaced: false, inputMethod: 'pinyin' },
  Jpan: { spaced: false, inputMethod: 'kana' },
  Kore: { inputMethod: 'hangul' },
};

function language(tag: LanguageTag, ownName: string, script: Script, rules?: Partial<Rules>): Language {
  return { tag, ownName, script, ...USUAL, ...BY_SCRIPT[script], ...rules };
}

/** Each language's keys are in `services/typing/alphabets`, under the same tag. */
export const LANGUAGES: Record<LanguageTag, Language> = {
  ar: language('ar', 'العربية', 'Arab'),
  bg: language('bg', 'Български', 'Cyrl'),
  bn: language('bn', 'বাংলা', 'Beng'),
  ca: language('ca', 'Català', 'Latn'),
  cs: language('cs', 'Čeština', 'Latn'),
  cy: language('cy', 'Cymraeg', 'Latn'),
  da: language('da', 'Dansk', 'Latn', { ownLetters: 'æøå' }),
  de: language('de', 'Deutsch', 'Latn'),
  el: language('el', 'Ελληνικά', 'Grek'),
  en: language('en', 'English', 'Latn'),
  es: language('es', 'Español', 'Latn'),
  fa: language('fa', 'فارسی', 'Arab'),
  fi: language('fi', 'Suomi', 'Latn', { ownLetters: 'åäö' }),
  fr: language('fr', 'Français', 'Latn'),
  he: language('he', 'עברית', 'Hebr'),
  hi: language('hi', 'हिन्दी', 'Deva'),
  hr: language('hr', 'Hrvatski', 'Latn'),
  hu: language('hu', 'Magyar', 'Latn'),
  id: language('id', 'Bahasa Indonesia', 'Latn'),
  it: language('it', 'Italiano', 'Latn'),
  ja: language('ja', '日本語', 'Jpan'),
  ko: language('ko', '한국어', 'Kore'),
  mr: language('mr', 'मराठी', 'Deva'),
  ms: language('ms', 'Bahasa Melayu', 'Latn'),
  nb: language('nb', 'Norsk bokmål', 'Latn', { ownLetters: 'æøå' }),
  nl: language('nl', 'Nederlands', 'Latn'),
  pa: language('pa', 'ਪੰਜਾਬੀ', 'Guru'),
  pl: language('pl', 'Polski', 'Latn'),
  pt: language('pt', 'Português', 'Latn'),
  ro: language('ro', 'Română', 'Latn'),
  ru: language('ru', 'Русский', 'Cyrl'),
  sk: language('sk', 'Slovenčina', 'Latn'),
  so: language('so', 'Soomaali', 'Latn'),
  sv: language('sv', 'Svenska', 'Latn', { ownLetters: 'åäö' }),
  sw: language('sw', 'Kiswahili', 'Latn'),
  ta: language('ta', 'தமிழ்', 'Taml'),
  te: language('te', 'తెలుగు', 'Telu'),
  th: language('th', 'ไทย', 'Thai'),
  tr: language('tr', 'Türkçe', 'Latn'),
  uk: language('uk', 'Українська', 'Cyrl'),
  ur: language('ur', 'اردو', 'Arab'),
  vi: language('vi', 'Tiếng Việt', 'Latn', { inputMethod: 'vietnamese' }),
  zh: language('zh', '中文', 'Hans'),
};

/** Chinese and Japanese are typed as they are read, and the chips turn that into characters. */
export function isTypedByReading(lang: LanguageTag): boolean {
  const { inputMethod } = LANGUAGES[lang];
  return inputMethod === 'pinyin' || inputMethod === 'kana';
}
