import type { Alphabet } from './types';

// Rows are stored from their leftmost key, so an editor shows each of them mirrored.

const VOWEL_MARKS = '\u064e\u064f\u0650\u0651\u0652\u064b\u064c\u064d\u0670\u0654';

function vowelMarkNames(names: string): Record<string, string> {
  return Object.fromEntries(names.split('|').map((name, index) => [VOWEL_MARKS[index], name]));
}

export const RIGHT_TO_LEFT = {
  ar: {
    rows: 'ضصثقفغعهخحج شسيبلاتنمكط ذءؤرىةوزظد',
    letters: `اأإآبتثجحخدذرزسشصضطظعغفقكلمنهويةىءؤئ${VOWEL_MARKS}`,
    pad: 'بتث اء سشصض دذرز جحخ نهوي فقكلم طظعغ',
    moreFace: 'أ إ آ',
    punctuation: '،.؟!؛',
    digits: '١٢٣٤٥٦٧٨٩٠',
    spoken: vowelMarkNames('فتحة|ضمة|كسرة|شدة|سكون|تنوين الفتح|تنوين الضم|تنوين الكسر|ألف خنجرية|همزة فوقية'),
  },
  fa: {
    rows: 'ضصثقفغعهخحجچ شسیبلاتنمکگآ ظطژزرذدپو\u200c',
    letters: `آابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی\u200cئءأؤة${VOWEL_MARKS}`,
    pad: 'بپتث اء سشصض دذرزژ جچحخ نوهی فقکگلم طظعغ',
    punctuation: '،.؟!؛«»',
    digits: '۱۲۳۴۵۶۷۸۹۰',
    spoken: {
      ...vowelMarkNames('فتحه|ضمه|کسره|تشدید|سکون|تنوین نصب|تنوین رفع|تنوین جر|الف کوچک|همزه'),
      '\u200c': 'نیم‌فاصله',
    },
  },
  he: {
    rows: 'קראטוןםפ שדגכעיחלךף זסבהנמצתץ',
    letters: 'אבגדהוזחטיכךלמםנןסעפףצץקרשת',
    pad: 'דהו אבג מנ יכל זחט רשת צק סעפ',
    punctuation: ',.?!׳״־',
    spoken: { '׳': 'גרש', '״': 'גרשיים', '־': 'מקף' },
  },
  ur: {
    rows: 'قوعرتےئیہپٹ اسدفگھجکلآ زشچطبنمںحخ',
    letters: `اآبپتٹث جچحخ دڈذرڑزژ سشصض طظعغ فقکگ لمنںو ہھءئیےؤۂۓۃأ${VOWEL_MARKS}`,
    pad: 'بپتٹث اء سشصض دڈذرڑزژ جچحخ نںوہھیے فقکگلم طظعغ',
    moreFace: 'ڈ ڑ',
    punctuation: '،۔؟!؛',
    digits: '۱۲۳۴۵۶۷۸۹۰',
    spoken: vowelMarkNames('زبر|پیش|زیر|تشدید|جزم|دو زبر|دو پیش|دو زیر|کھڑی زبر|ہمزہ'),
  },
} satisfies Record<string, Alphabet>;
