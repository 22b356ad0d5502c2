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

/** The work of others that ships inside the app. */
export const CREDITS: readonly Credit[] = [...ARTWORK, ...corpora];
