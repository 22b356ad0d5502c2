import access from './access.json';
import account from './account.json';
import common from './common.json';
import help from './help.json';
import history from './history.json';
import keyboard from './keyboard.json';
import keys from './keys.json';
import lock from './lock.json';
import manage from './manage.json';
import onboarding from './onboarding.json';
import phrases from './phrases.json';
import settings from './settings.json';
import shortcuts from './shortcuts.json';
import speech from './speech.json';
import transfer from './transfer.json';
import words from './words.json';

export default {
  access,
  account,
  common,
  help,
  history,
  keyboard,
  keys,
  lock,
  manage,
  onboarding,
  phrases,
  settings,
  shortcuts,
  speech,
  transfer,
  words,
};
