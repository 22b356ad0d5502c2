import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSystemUiWarning } from '@/components/ui';
import type { Printout } from '@/device/printing/types';
import { RuntimeContext, useShell, useWorkspace } from '@/runtime/context';
import { preparePrintout, type PrintChoice } from '@/services/print';
import { useTheme } from '@/theme';
import { FONT_FILES } from '@/theme/fonts';
import { boldFamilyOf } from '@/theme/typography';
import type { LanguageTag } from '@/types/enums';

/** Makes the pages and hands them to a printer or a file. The user is told of whatever goes wrong. */
export function usePrinting(choice: PrintChoice) {
  const { t } = useTranslation();
  const { device, dialogs, i18n, symbols } = useShell();
  const { library, media } = useWorkspace();
  const access = use(RuntimeContext)?.access;
  const { surface } = useTheme();
  const mayOpen = useSystemUiWarning();
  const [busy, setBusy] = useState(false);

  function readFonts(langs: readonly LanguageTag[]) {
    const families = new Set(langs.flatMap((lang) => boldFamilyOf(lang) ?? []));
    return Promise.all(
      Array.from(families, (family) => device.readAsset(FONT_FILES[family as keyof typeof FONT_FILES])),
    );
  }

  async function send(output: (printout: Printout) => Promise<void>) {
    const deps = { access, i18n, library, media, symbols, readFonts, surface };
    const prepared = await preparePrintout(deps, choice);
    if (prepared === 'tooManyPhotos') return void dialogs.ask({ title: t('print.tooManyPhotos') });
    const wanted =
      !prepared.picturesMissing ||
      (await dialogs.confirm({ title: t('print.picturesMissing'), label: t('common.continue') }));
    if (wanted && (await mayOpen())) await output(prepared.printout);
  }

  return {
    busy,
    sendTo(output: (printout: Printout) => Promise<void>) {
      setBusy(true);
      void send(output)
        .catch(() => void dialogs.ask({ title: t('print.failed') }))
        .finally(() => setBusy(false));
    },
  };
}
