import { parseEach } from '../package';
import { baseName, folderOf } from '../paths';
import { LIMITS, refuse } from '../refusal';
import type { Package } from '../types';
import { HOME, type Board, type Button, type Locate } from './schema';
import type { XmlElement } from './xml';

const GRID = /(^|\/)Grids\/[^/]+\/grid\.xml$/i;
const SETTINGS = /(^|\/)Settings0\/(settings|Styles\/styles)\.xml$/i;
/** Of a cell that both says and writes something, the tile takes what it says. */
const SPEAKING = ['Speech.SpeakNow', 'Action.InsertText'];

/** The elements at the end of a path of names. */
const all = (from: XmlElement | undefined, ...path: string[]) =>
  path.reduce(
    (found, name) => found.flatMap(({ children }) => children.filter((child) => child.name === name)),
    from ? [from] : [],
  );
const textAt = (from: XmlElement | undefined, ...path: string[]) =>
  all(from, ...path)
    .at(0)
    ?.text.trim() ?? '';

/** Words are paragraphs of symbols of runs, or any inner part of that. Only a run's spaces are meant. */
function wordsIn(element: XmlElement | undefined): string {
  if (!element) return '';
  if (element.children.length === 0) return element.name === 'r' ? element.text : element.text.trim();
  return element.children.map((child) => wordsIn(child) + (child.name === 'p' ? ' ' : '')).join('');
}
const sentenceIn = (element: XmlElement | undefined) => wordsIn(element).replace(/\s+/g, ' ').trim();

function buttonsOf(grid: XmlElement, colors: Map<string | undefined, string>, beside: Locate): Button[] {
  // A symbol library's pictures, such as "[widgit]tea.emf", are not in the file.
  const words = all(grid, 'WordList', 'Items', 'WordListItem').map((item): Button => {
    const image = textAt(item, 'Image');
    return { label: sentenceIn(all(item, 'Text')[0]), image: image ? beside(image) : undefined };
  });
  let wordsPlaced = 0;

  const cells = all(grid, 'Cells', 'Cell')
    .map((cell) => ({ cell, row: Number(cell.attributes.Y ?? 0), column: Number(cell.attributes.X ?? 0) }))
    .sort((a, b) => a.row - b.row || a.column - b.column);
  const buttons = cells.flatMap(({ cell, ...position }): Button | [] => {
    const [content] = all(cell, 'Content');
    const color =
      textAt(content, 'Style', 'BackColour') || colors.get(textAt(content, 'Style', 'BasedOnStyle'));
    if (textAt(content, 'ContentSubType') === 'WordList' && wordsPlaced < words.length)
      return { ...words[wordsPlaced++], position, color };

    const label = textAt(content, 'CaptionAndImage', 'Caption');
    const commands = all(content, 'Commands', 'Command');
    // The message window, the predictions and the empty cells.
    if (commands.length === 0 && (!label || textAt(content, 'ContentSubType'))) return [];

    const ids = commands.map(({ attributes }) => attributes.ID ?? '');
    const parameters = (wanted: readonly string[], key: string) =>
      commands
        .filter((_, at) => wanted.includes(ids[at]))
        .flatMap((command) => all(command, 'Parameter').filter(({ attributes }) => attributes.Key === key));
    // A cell's files are named after its place.
    const own = (ending: string) => beside(`${position.column}-${position.row}${ending}`);
    const image = textAt(content, 'CaptionAndImage', 'Image');
    const sound = ids.findIndex((id) => id.endsWith('PlaySound'));
    const said = SPEAKING.map((id) => parameters([id], 'text').map(sentenceIn).join(' ')).find(Boolean);
    return {
      label,
      says: said || (ids.includes('Action.InsertCellText') ? label : ''),
      acts: ids.some((id) => !SPEAKING.includes(id) && id !== 'WebBrowser.NavigateUrl'),
      hidden: textAt(cell, 'Visibility') === 'Hidden',
      opens: ids.includes('Jump.Home')
        ? HOME
        : parameters(['Jump.To'], 'grid').at(0)?.text.trim().normalize('NFC').toLowerCase(),
      url: parameters(['WebBrowser.NavigateUrl'], 'url').at(0)?.text,
      color,
      position,
      image: image ? (own(image) ?? beside(image)) : undefined,
      audio:
        sound < 0
          ? undefined
          : own(`-${sound}-filedata${sentenceIn(parameters([ids[sound]], 'filedata')[0])}`),
    };
  });
  return [...buttons, ...words.slice(wordsPlaced)];
}

/** The grids of a Grid 3 grid set, the start grid first. */
export async function readGridset(source: Package, locate: Locate): Promise<Board[]> {
  if (/\.gridsetx$/i.test(source.name)) refuse('protected_grids');
  const entriesLike = (pattern: RegExp) => source.entries.filter(({ path }) => pattern.test(path));
  const grids = entriesLike(GRID);
  if (grids.length === 0) return [];

  const { parseXml } = await import('./xml');
  const settings = await parseEach(source, entriesLike(SETTINGS), parseXml);
  const setting = (name: string) => settings.map((each) => textAt(each, name)).find(Boolean);
  const styles = settings.flatMap((each) => all(each, 'Styles', 'Style'));
  const colors = new Map(styles.map((style) => [style.attributes.Key, textAt(style, 'BackColour')]));
  const [start, locale] = [setting('StartGrid'), setting('Language')];

  let count = 0;
  const boards = await parseEach(source, grids, (xml, { path }): Board => {
    if (!/^\s*<[?\w]/.test(xml)) refuse('protected_grids');
    const folder = folderOf(path);
    const buttons = buttonsOf(parseXml(xml) ?? refuse('damaged'), colors, (file) => locate(folder + file));
    if ((count += buttons.length) > LIMITS.buttons) refuse('too_large');
    const name = baseName(folder.slice(0, -1));
    return { key: name.trim().toLowerCase(), name, locale, buttons };
  });
  return boards.sort((a, b) => Number(b.name === start) - Number(a.name === start));
}
