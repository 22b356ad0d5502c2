import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  DialogHost,
  Directional,
  flex,
  InterfaceLangContext,
  NoticeHost,
  OverlayHost,
} from '@/components/ui';
import { LANGUAGES } from '@/lib/languages';
import { useTheme } from '@/theme';
import type { LanguageTag } from '@/types/enums';

/** The window in the interface's language and direction, clear of the system's bars and keyboard. */
export function Stage({ children }: { children: ReactNode }) {
  const { colors, dark } = useTheme();
  const lang = useTranslation().i18n.resolvedLanguage as LanguageTag;
  return (
    <InterfaceLangContext value={lang}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <SafeAreaView style={[flex.fill, { backgroundColor: colors.ground }]}>
        <KeyboardAvoidingView behavior="padding" style={flex.fill}>
          <Directional {...{ lang }} direction={LANGUAGES[lang].direction} style={flex.fill}>
            {children}
          </Directional>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </InterfaceLangContext>
  );
}

/** Dialogs and sheets, over the screens. */
export function DialogLayer({ children }: { children: ReactNode }) {
  return (
    <OverlayHost>
      {children}
      <DialogHost />
    </OverlayHost>
  );
}

/** Dialogs and notices, for screens that have no AccessLayer to show the notices. */
export function Layers({ children }: { children: ReactNode }) {
  return (
    <NoticeHost>
      <DialogLayer>{children}</DialogLayer>
    </NoticeHost>
  );
}
