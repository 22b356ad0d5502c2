import corpora from './corpora.json';

export interface Credit {
  name: string;
  credit: string;
  licence: string;
  address: string;
  /** The licence's text, where it has to be shown. */
  notice?: string;
}

const ARTWORK: readonly Credit[] = [
  {
    name: 'OpenMoji',
    credit:
      'Symbols designed by OpenMoji, the open-source emoji and icon project, some adapted or added for Sayleaf',
    licence: 'CC BY-SA 4.0',
    address: 'https://openmoji.org',
  },
  {
    name: 'Unicode CLDR',
    credit: '© Unicode, Inc.',
    licence: 'Unicode-3.0',
    address: 'https://www.unicode.org/license.txt',
  },
  {
    name: 'Noto',
    credit: '© The Noto Project Authors',
    licence: 'OFL-1.1',
    address: 'https://github.com/notofonts',
  },
  {
    name: 'Playpen Sans',
    credit: '© 2023 The Playpen Sans Project Authors',
    licence: 'OFL-1.1',
    address: 'https://github.com/TypeTogether/Playpen-Sans',
  },
  { name: 'Ionicons', credit: '© Ionic', licence: 'MIT', address: 'https://ionic.io/ionicons' },
];

// prettier-ignore
const FILE_READERS = [
  ['Mediabunny', '© 2026 Vanilagy and contributors. Used unchanged; its source is at this address.', 'MPL-2.0', 'https://github.com/Vanilagy/mediabunny'],
  ['zip.js', '© 2023 Gildas Lormeau', 'BSD 3-Clause', 'https://github.com/gildas-lormeau/zip.js'],
  ['fflate', '© 2026 Arjun Barrett', 'MIT', 'https://github.com/101arrowz/fflate'],
  ['pako', '© 2014–2017 Vitaly Puzrin and Andrei Tuputcyn', 'MIT and Zlib', 'https://github.com/nodeca/pako'],
  ['crc-32', '© 2014 SheetJS LLC', 'Apache-2.0', 'https://github.com/SheetJS/js-crc32'],
  ['Papa Parse', '© 2015 Matthew Holt', 'MIT', 'https://github.com/mholt/PapaParse'],
  ['read-excel-file', '© 2018 gitlab.com/catamphetamine', 'MIT', 'https://gitlab.com/catamphetamine/read-excel-file'],
  ['fast-xml-parser', '© 2017 Amit Kumar Gupta', 'MIT', 'https://github.com/NaturalIntelligence/fast-xml-parser'],
].map(([name, credit, licence, address]): Credit => ({ name, credit, licence, address }));

/** The work of others that ships inside the app. */
export const CREDITS: readonly Credit[] = [...ARTWORK, ...corpora, ...FILE_READERS];
