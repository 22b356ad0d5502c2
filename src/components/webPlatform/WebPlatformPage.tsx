import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { AppearanceScreen } from '@/components/appearance/AppearanceScreen';
import { BackupScreen } from '@/components/backup/BackupScreen';
import { ExportScreen } from '@/components/backup/ExportScreen';
import { ImportScreen } from '@/components/import/ImportScreen';
import { SupporterNotes } from '@/components/notes/SupporterNotes';
import { Starters } from '@/components/phrases/StartersScreen';
import { PrintScreen } from '@/components/print';
import { Loading } from '@/components/ui';
import { useSettings } from '@/runtime/context';

import { AccessPage } from './AccessPage';
import { AccountPage, SupportersPage } from './AccountPage';
import { useOpenAccount, usePeople } from './context';
import { DeletedPage } from './DeletedPage';
import type { PageName } from './pages';
import { PeoplePage } from './PeoplePage';
import { PhrasesPage } from './phrases/PhrasesPage';
import { KeyboardPage, LanguagesPage, ShortcutsPage } from './settingsPages';

function ImportPage() {
  return (
    <ImportScreen
      toServer
      incoming={useOpenAccount().account.incoming}
      onShowPhrases={(category) => router.push(category ? `/manage?category=${category}` : '/manage')}
    />
  );
}

function NotesPage() {
  const { seesNotes } = usePeople();
  if (seesNotes === undefined) return <Loading />;
  return seesNotes ? <SupporterNotes /> : <Redirect href="/manage" />;
}

function PrintPage() {
  const { category } = useLocalSearchParams<{ category?: string }>();
  return (
    <PrintScreen
      key={category}
      only={category}
      parent={category ? `/manage?category=${category}` : undefined}
    />
  );
}

function StartersPage() {
  return <Starters firstLang={useSettings('profile').primaryLang} parent="/manage" />;
}

const SCREENS: Record<PageName, ComponentType> = {
  phrases: PhrasesPage,
  starters: StartersPage,
  notes: NotesPage,
  languages: LanguagesPage,
  access: AccessPage,
  appearance: AppearanceScreen,
  shortcuts: ShortcutsPage,
  import: ImportPage,
  export: ExportScreen,
  backup: BackupScreen,
  keyboard: KeyboardPage,
  print: PrintPage,
  deleted: DeletedPage,
  account: AccountPage,
  supporters: SupportersPage,
  people: PeoplePage,
};

export function WebPlatformPage({ name }: { name: string }) {
  if (!Object.hasOwn(SCREENS, name)) return <Redirect href="/manage" />;
  const Page = SCREENS[name as PageName];
  return <Page />;
}
