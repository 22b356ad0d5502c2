import type { Alphabet } from './types';

export const QWERTY = 'qwertyuiop asdfghjkl zxcvbnm';
const WITH_APOSTROPHE = "qwertyuiop asdfghjkl' zxcvbnm";
const QWERTZ = 'qwertzuiop asdfghjkl yxcvbnm';
const A_TO_Z = 'abcdefghijklmnopqrstuvwxyz';

/** For names and borrowed words, in any language of the Latin script. */
export const FOREIGN_LETTERS = 'àáâäãåæçčćèéêëğìíîïłñòóôöõōøœřšşßùúûüūýž';

function latin(rows: string, letters: string, rest?: Partial<Alphabet>): Alphabet {
  return { rows, letters, pad: 'abc def ghi jkl mno pqrs tuv wxyz', ...rest };
}

export const LATIN = {
  ca: latin("qwertyuiop asdfghjklç zxcvbnm'", 'abcçdefghijklmnopqrstuvwxyzàéèíïóòúü·', {
    spoken: { '·': 'punt volat' },
  }),
  cs: latin(`ěščřžýáíéů ${QWERTZ}`, 'aábcčdďeéěfghiíjklmnňoópqrřsštťuúůvwxyýzž'),
  cy: latin(WITH_APOSTROPHE, `${A_TO_Z}âêîôûŵŷáéíóúẃýàèìòùẁỳäëïöüẅÿ`),
  da: latin('qwertyuiopå asdfghjklæø zxcvbnm', `${A_TO_Z}æøå`),
  de: latin('qwertzuiopü asdfghjklöä yxcvbnmß', `${A_TO_Z}äöüß`),
  en: latin(WITH_APOSTROPHE, A_TO_Z),
  es: latin('qwertyuiop asdfghjklñ zxcvbnm', 'abcdefghijklmnñopqrstuvwxyzáéíóúü¿¡', {
    punctuation: ',.?!¿¡',
  }),
  fi: latin('qwertyuiopå asdfghjklöä zxcvbnm', `${A_TO_Z}åäö`),
  fr: latin("azertyuiop qsdfghjklm wxcvbn'é", `abcdeéfghijklmnopqrstuvwxyzàèçêâîôùûëïüÿœæ`, {
    punctuation: ',.?!«»',
  }),
  hr: latin('qwertzuiopš asdfghjklčć yxcvbnmđž', 'abcčćdđefghijklmnopqrsštuvwxyzž'),
  hu: latin(`áéíóöőúüű ${QWERTZ}`, 'aábcdeéfghiíjklmnoóöőpqrstuúüűvwxyz'),
  id: latin('qwertyuiop asdfghjkl- zxcvbnm', A_TO_Z),
  it: latin(WITH_APOSTROPHE, `${A_TO_Z}àèéìòù`),
  ms: latin('qwertyuiop asdfghjkl- zxcvbnm', A_TO_Z),
  nb: latin('qwertyuiopå asdfghjkløæ zxcvbnm', `${A_TO_Z}æøå`),
  nl: latin(WITH_APOSTROPHE, `${A_TO_Z}éëèïíáäóöúü\u0301`, { spoken: { '\u0301': 'klemtoonteken' } }),
  pl: latin(`ąćęłńóśźż ${QWERTY}`, 'aąbcćdeęfghijklłmnńoópqrsśtuvwxyzźż'),
  pt: latin('qwertyuiop asdfghjklç zxcvbnm', 'abcçdefghijklmnopqrstuvwxyzãéáêóíúõâôàò'),
  ro: latin('qwertyuiopă asdfghjklșț zxcvbnmîâ', 'aăâbcdefghiîjklmnopqrsștțuvwxyz'),
  sk: latin(`ľščťžýáíéú ${QWERTZ}`, 'aáäbcčdďeéfghiíjklĺľmnňoóôpqrŕsštťuúvwxyýzž'),
  so: latin(WITH_APOSTROPHE, A_TO_Z),
  sv: latin('qwertyuiopå asdfghjklöä zxcvbnm', `${A_TO_Z}åäö`),
  sw: latin(WITH_APOSTROPHE, A_TO_Z),
  tr: latin('qwertyuıopğü asdfghjklşi zxcvbnmöç', 'abcçdefgğhıijklmnoöpqrsştuüvwxyz'),
  vi: latin(
    'ăâêôơư\u0301\u0300\u0309\u0303\u0323 qwertyuiop asdfghjklđ zxcvbnm',
    'aăâbcdđeêfghijklmnoôơpqrstuưvwxyz\u0301\u0300\u0309\u0303\u0323',
    {
      spoken: {
        '\u0301': 'dấu sắc',
        '\u0300': 'dấu huyền',
        '\u0309': 'dấu hỏi',
        '\u0303': 'dấu ngã',
        '\u0323': 'dấu nặng',
      },
    },
  ),
  // Chinese is typed as pinyin.
  zh: latin(WITH_APOSTROPHE, A_TO_Z, { punctuation: '，。？！、：；“”（）《》·' }),
};
