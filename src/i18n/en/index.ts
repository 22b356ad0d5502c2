import access from './access.json';
import account from './account.json';
import backup from './backup.json';
import common from './common.json';
import help from './help.json';
import history from './history.json';
import importing from './import.json';
import keyboard from './keyboard.json';
import keys from './keys.json';
import lock from './lock.json';
import myVoice from './myVoice.json';
import onboarding from './onboarding.json';
import permissions from './permissions.json';
import phrases from './phrases.json';
import present from './present.json';
import print from './print.json';
import rescue from './rescue.json';
import settings from './settings.json';
import shortcuts from './shortcuts.json';
import speech from './speech.json';
import starters from './starters.json';
import supporters from './supporters.json';
import voiceScript from './voiceScript.json';
import webPlatform from './webPlatform.json';
import words from './words.json';

/** The source strings, a file for each feature. A translation has the same sections in one file. */
export const en = {
  access,
  account,
  backup,
  common,
  help,
  history,
  import: importing,
  keyboard,
  keys,
  lock,
  myVoice,
  onboarding,
  permissions,
  phrases,
  present,
  print,
  rescue,
  settings,
  shortcuts,
  speech,
  starters,
  supporters,
  voiceScript,
  webPlatform,
  words,
};
